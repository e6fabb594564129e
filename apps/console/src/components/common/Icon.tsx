import clsx from "clsx";
import type { ReactElement } from "react";

interface IconProps {
  /** A drawing from @mdi/js. */
  path: string;
  size?: number;
  className?: string;
}

export function Icon({ path, size = 22, className }: IconProps): ReactElement {
  return (
    <svg
      viewBox="0 0 24 24"
      width={size}
      height={size}
      aria-hidden
      className={clsx("shrink-0", className)}
    >
      <path d={path} fill="currentColor" />
    </svg>
  );
}
