import { mdiLoading } from "@mdi/js";
import clsx from "clsx";
import type { ComponentProps, ReactElement } from "react";
import { Icon } from "./Icon";

const VARIANTS = {
  primary: "bg-accent text-onAccent enabled:hover:bg-progress",
  soft: "bg-soft text-accentText enabled:hover:bg-selected",
  plain: "bg-control text-ink enabled:hover:bg-line",
  quiet: "text-accentText enabled:hover:bg-soft",
  danger: "bg-dangerSoft text-danger enabled:hover:bg-blush",
};

const PRESSABLE = "transition-colors enabled:active:brightness-90 disabled:opacity-50";

export interface ButtonProps extends ComponentProps<"button"> {
  variant?: keyof typeof VARIANTS;
  icon?: string;
  isBusy?: boolean;
}

export function Button({
  variant = "plain",
  icon,
  isBusy,
  disabled,
  className,
  children,
  ...rest
}: ButtonProps): ReactElement {
  return (
    <button
      type="button"
      disabled={disabled || isBusy}
      aria-busy={isBusy}
      className={clsx(
        "inline-flex min-h-target items-center justify-center gap-2 rounded-control px-3 py-2 font-semibold max-sm:text-secondary sm:px-5",
        PRESSABLE,
        VARIANTS[variant],
        className,
      )}
      {...rest}
    >
      {isBusy ? <Spinner /> : icon && <Icon path={icon} size={20} />}
      {children}
    </button>
  );
}

interface IconButtonProps extends ComponentProps<"button"> {
  icon: string;
  label: string;
}

export function IconButton({ icon, label, className, ...rest }: IconButtonProps): ReactElement {
  return (
    <button
      type="button"
      aria-label={label}
      title={label}
      className={clsx(
        "grid size-target shrink-0 place-items-center rounded-full enabled:hover:bg-ink/5",
        PRESSABLE,
        className,
      )}
      {...rest}
    >
      <Icon path={icon} />
    </button>
  );
}

export function Spinner(): ReactElement {
  return <Icon path={mdiLoading} size={20} className="motion-safe:animate-spin" />;
}
