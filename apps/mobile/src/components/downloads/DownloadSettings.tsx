import type { ReactNode } from "react";

export function DownloadSettings(): ReactNode {
  return null;
}
