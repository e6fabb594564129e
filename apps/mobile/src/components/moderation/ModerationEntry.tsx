import type { ReactNode } from "react";

export function ModerationEntry(): ReactNode {
  return null;
}
