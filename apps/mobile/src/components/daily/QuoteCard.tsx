import type { ReactNode } from "react";

export function QuoteCard(): ReactNode {
  return null;
}
