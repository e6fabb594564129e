import type { ReactNode } from "react";

export function MilestonesScreen(): ReactNode {
  return null;
}
