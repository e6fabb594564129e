import type { ReactNode } from "react";

export function BlockedMembersScreen(): ReactNode {
  return null;
}
