import type { ReactNode } from "react";

export function DailySettings(): ReactNode {
  return null;
}
