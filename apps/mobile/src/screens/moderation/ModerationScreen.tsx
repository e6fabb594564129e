import type { ReactNode } from "react";

export function ModerationScreen(): ReactNode {
  return null;
}
