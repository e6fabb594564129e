import type { ReactNode } from "react";

export function MilestonePopup(): ReactNode {
  return null;
}
