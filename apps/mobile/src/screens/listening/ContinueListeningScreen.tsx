import type { ReactNode } from "react";

export function ContinueListeningScreen(): ReactNode {
  return null;
}
