import type { ReactNode } from "react";

export function DownloadsScreen(): ReactNode {
  return null;
}
