import type { ReactNode } from "react";
import { useIsOnline } from "../../hooks/useIsOnline";
import { Button, type ButtonProps } from "../common/Button";
import { CompactView } from "../common/CompactView";
import { Notice } from "../common/Notice";

/** The button that sends a form, with the reason above it if the last try failed. */
export function FormFooter({
  problem,
  ...button
}: ButtonProps & { problem: string | null }): ReactNode {
  const isOnline = useIsOnline();
  return (
    <CompactView className="gap-2 px-gutter py-2">
      {problem !== null && <Notice variant="danger" icon="alert-circle-outline" title={problem} />}
      <Button disabled={!isOnline} {...button} />
    </CompactView>
  );
}
