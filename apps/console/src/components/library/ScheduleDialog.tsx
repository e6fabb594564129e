import { formatDate, instantSchema, type Language } from "@savana/core";
import dayjs from "dayjs";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useLanguage } from "../../hooks/useLanguage";
import { Alert, ErrorAlert } from "../common/Alert";
import { Button } from "../common/Button";
import type { Progress } from "../common/ConfirmDialog";
import { Dialog, DialogActions } from "../common/Dialog";

export function formatDateAndTime(instant: string, language: Language): string {
  return `${formatDate(instant, language, "shortDate")}, ${formatDate(instant, language, "time")}`;
}

interface ScheduleDialogProps {
  progress?: Progress;
  onSchedule: (instant: string) => void;
  onClose: () => void;
}

export function ScheduleDialog({
  progress,
  onSchedule,
  onClose,
}: ScheduleDialogProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [localTime, setLocalTime] = useState(() =>
    dayjs().add(1, "day").format("YYYY-MM-DD[T06:00]"),
  );
  const chosen = dayjs(localTime);
  const instant = chosen.isAfter() && instantSchema.safeParse(chosen.toISOString()).data;

  return (
    <Dialog title={t("schedule.title")} onClose={onClose}>
      <label className="block space-y-1.5">
        <span className="text-secondary font-semibold">{t("schedule.time")}</span>
        <input
          type="datetime-local"
          className="field"
          value={localTime}
          onChange={({ target }) => setLocalTime(target.value)}
        />
      </label>
      {instant ? (
        <p className="text-muted">
          {t("schedule.text", { time: formatDateAndTime(instant, language) })}
        </p>
      ) : (
        <Alert>{t("schedule.notInFuture")}</Alert>
      )}
      <ErrorAlert error={progress?.error} />
      <DialogActions>
        <Button onClick={onClose}>{t("common.cancel")}</Button>
        <Button
          variant="primary"
          disabled={!instant}
          isBusy={progress?.isPending}
          onClick={() => instant && onSchedule(instant)}
        >
          {t("schedule.action")}
        </Button>
      </DialogActions>
    </Dialog>
  );
}
