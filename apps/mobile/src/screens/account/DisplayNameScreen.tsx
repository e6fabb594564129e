import type { ReactNode } from "react";

export function DisplayNameScreen(): ReactNode {
  return null;
}
