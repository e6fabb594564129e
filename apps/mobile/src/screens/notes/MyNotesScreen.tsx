import type { ReactNode } from "react";

export function MyNotesScreen(): ReactNode {
  return null;
}
