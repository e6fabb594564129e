import clsx from "clsx";
import type { ReactElement, ReactNode } from "react";
import { Icon } from "./Icon";

const TONES = {
  plain: "bg-control text-muted",
  accent: "bg-selected text-accentText",
  done: "bg-mint text-done",
  danger: "bg-dangerSoft text-danger",
};

interface BadgeProps {
  tone: keyof typeof TONES;
  icon?: string;
  children: ReactNode;
}

export function Badge({ tone, icon, children }: BadgeProps): ReactElement {
  return (
    <span
      className={clsx(
        "inline-flex items-center gap-1 rounded-full px-2.5 py-1 font-sans text-caption font-semibold",
        TONES[tone],
      )}
    >
      {icon && <Icon path={icon} size={14} />}
      {children}
    </span>
  );
}
