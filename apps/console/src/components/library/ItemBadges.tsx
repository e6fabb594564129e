import { mdiAlertCircle, mdiCheck, mdiProgressClock, mdiTranslate } from "@mdi/js";
import type { EditorSummary } from "@savana/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "../common/Badge";

const STATUS_LOOKS = {
  draft: { tone: "accent" },
  published: { tone: "done", icon: mdiCheck },
  unpublished: { tone: "plain" },
} as const;

export function MissingTranslationBadge(): ReactElement {
  const { t } = useTranslation();
  return (
    <Badge tone="plain" icon={mdiTranslate}>
      {t("library.missingTranslation")}
    </Badge>
  );
}

export function ItemBadges({ item }: { item: EditorSummary }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Badge {...STATUS_LOOKS[item.status]}>{t(`status.${item.status}`)}</Badge>
      {item.recording?.state === "converting" && (
        <Badge tone="accent" icon={mdiProgressClock}>
          {t("recording.converting")}
        </Badge>
      )}
      {item.recording?.state === "failed" && (
        <Badge tone="danger" icon={mdiAlertCircle}>
          {t("recording.failed")}
        </Badge>
      )}
      {item.isFileMissing && (
        <Badge tone="danger" icon={mdiAlertCircle}>
          {t("recording.missing")}
        </Badge>
      )}
      {item.lacksTranslation && <MissingTranslationBadge />}
    </>
  );
}
