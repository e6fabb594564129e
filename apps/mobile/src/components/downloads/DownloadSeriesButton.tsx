import type { Series } from "@savana/core";
import type { ReactNode } from "react";

export function DownloadSeriesButton(_props: { series: Series }): ReactNode {
  return null;
}
