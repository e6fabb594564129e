import { type ComponentProps, type ReactElement, useState } from "react";
import { Button, type ButtonProps } from "./Button";
import { ConfirmDialog } from "./ConfirmDialog";

type ConfirmedButtonProps = Omit<ComponentProps<typeof ConfirmDialog>, "onClose"> &
  Pick<ButtonProps, "variant" | "icon">;

/** A button that asks first. It suits an action after which the button itself is gone. */
export function ConfirmedButton({
  variant,
  icon,
  ...question
}: ConfirmedButtonProps): ReactElement {
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Button variant={variant} icon={icon} onClick={() => setIsAsking(true)}>
        {question.action}
      </Button>
      {isAsking && <ConfirmDialog {...question} onClose={() => setIsAsking(false)} />}
    </>
  );
}
