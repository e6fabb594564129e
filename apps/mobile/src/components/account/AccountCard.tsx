import type { ReactNode } from "react";

export function AccountCard(): ReactNode {
  return null;
}
