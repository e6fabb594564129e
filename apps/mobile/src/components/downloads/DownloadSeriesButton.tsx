import { inLanguage, type Series } from "@savana/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useLanguage } from "../../hooks/useLanguage";
import { DownloadControl } from "./DownloadControl";
import { ProgressButton } from "./ProgressButton";

export function DownloadSeriesButton({ series }: { series: Series }): ReactNode {
  const { t } = useTranslation();
  return (
    <DownloadControl items={series.items} title={inLanguage(series, "title", useLanguage())}>
      {(face) => (
        <ProgressButton
          face={face}
          offer={{ label: t("downloads.downloadAll", { size: face.size }) }}
        />
      )}
    </DownloadControl>
  );
}
