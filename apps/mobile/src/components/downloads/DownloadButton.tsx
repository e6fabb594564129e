import { type ContentSummary, inLanguage } from "@savana/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useLanguage } from "../../hooks/useLanguage";
import { Icon } from "../common/Icon";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";
import { DownloadControl, type DownloadFace } from "./DownloadControl";

function Tile({ status, icon, size, percent, spokenLabel, onPress }: DownloadFace): ReactNode {
  const { t } = useTranslation();
  const isMoving = status === "downloading" || status === "retrying";
  const label = status === "failed" ? t("downloads.retry") : spokenLabel;
  return (
    <Touchable
      aria-label={isMoving ? `${label} ${percent}%` : label}
      onPress={() => onPress()}
      className="min-h-target min-w-12 grow items-center justify-center rounded-control bg-control px-1"
    >
      <Icon
        name={status === "failed" ? "refresh" : icon}
        size={22}
        tone={status === "done" ? "done" : "ink"}
      />
      {(isMoving || status === "none") && (
        <Text variant="caption" tone="muted">
          {isMoving ? `${percent}%` : size}
        </Text>
      )}
    </Touchable>
  );
}

/** The Player's download button. It shows the size before anything is fetched. */
export function DownloadButton({ item }: { item: ContentSummary }): ReactNode {
  return (
    <DownloadControl items={[item]} title={inLanguage(item, "title", useLanguage())}>
      {(face) => <Tile {...face} />}
    </DownloadControl>
  );
}
