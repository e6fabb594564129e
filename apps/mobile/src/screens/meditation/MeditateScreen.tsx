import type { ReactNode } from "react";

export function MeditateScreen(): ReactNode {
  return null;
}
