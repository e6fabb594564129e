import type { ReactNode } from "react";

export function AboutSettings(): ReactNode {
  return null;
}
