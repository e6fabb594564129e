import type { ReactNode } from "react";

export function SittingScreen(): ReactNode {
  return null;
}
