import { type ContentSummary, inLanguage } from "@savana/core";
import type { ReactNode } from "react";
import { useLanguage } from "../../hooks/useLanguage";
import { DownloadControl } from "./DownloadControl";
import { ProgressButton } from "./ProgressButton";

export function DownloadButton({ item }: { item: ContentSummary }): ReactNode {
  return (
    <DownloadControl items={[item]} title={inLanguage(item, "title", useLanguage())}>
      {(face) => (
        <ProgressButton face={face} offer={{ label: face.size, spokenLabel: face.spokenLabel }} />
      )}
    </DownloadControl>
  );
}
