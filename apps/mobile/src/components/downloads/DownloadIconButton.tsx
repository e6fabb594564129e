import type { ContentSummary } from "@savana/core";
import type { ReactNode } from "react";
import type { ColorName } from "../../constants/colors";

export function DownloadIconButton(_props: { item: ContentSummary; tone?: ColorName }): ReactNode {
  return null;
}
