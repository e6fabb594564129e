import type { ReactNode } from "react";

export function StreakPill(): ReactNode {
  return null;
}
