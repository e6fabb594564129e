import type { ReactNode } from "react";

export function LicencesScreen(): ReactNode {
  return null;
}
