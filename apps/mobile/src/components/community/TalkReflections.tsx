import type { ContentSummary } from "@savana/core";
import type { ReactNode } from "react";

export function TalkReflections(_props: { item: ContentSummary }): ReactNode {
  return null;
}
