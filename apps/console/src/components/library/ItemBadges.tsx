import { mdiAlertCircle, mdiCheck, mdiClockOutline, mdiProgressClock, mdiTranslate } from "@mdi/js";
import type { EditorSummary } from "@savana/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useLanguage } from "../../hooks/useLanguage";
import { Badge } from "../common/Badge";
import { formatDateAndTime } from "./ScheduleDialog";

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

export function StatusBadge({
  item,
}: {
  item: Pick<EditorSummary, "status" | "scheduledFor">;
}): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  if (!item.scheduledFor) {
    return <Badge {...STATUS_LOOKS[item.status]}>{t(`status.${item.status}`)}</Badge>;
  }
  return (
    <Badge tone="accent" icon={mdiClockOutline}>
      {t("schedule.badge", { time: formatDateAndTime(item.scheduledFor, language) })}
    </Badge>
  );
}

export function ItemBadges({ item }: { item: EditorSummary }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <StatusBadge item={item} />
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
