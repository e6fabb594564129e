import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useChange } from "../../hooks/useChange";
import {
  canRetry,
  isUnderOtherKind,
  isUnderWay,
  moveToDroppedKind,
  type QueuedUpload,
  removeUploads,
  useUploads,
} from "../../stores/uploads";
import { ErrorAlert } from "../common/Alert";
import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { UploadRow } from "./UploadRow";

// Hundreds may be waiting while one reports its progress many times a second.
const MemoizedUploadRow = memo(UploadRow);

function isFinished(upload: QueuedUpload): boolean {
  return !isUnderWay(upload) && !canRetry(upload);
}

export function UploadsCard(): ReactElement | null {
  const { t } = useTranslation();
  const { uploads } = useUploads();
  const moving = useChange("items", moveToDroppedKind);
  if (uploads.length === 0) return null;

  const sent = uploads.filter(({ state }) => state === "sent");
  const others = uploads.filter(({ state }) => state !== "sent");
  const droppedKind = uploads.findLast(isUnderOtherKind)?.target.kind;
  const movable = uploads.filter(
    (upload) => isUnderOtherKind(upload) && upload.target.kind === droppedKind,
  );
  return (
    <Card>
      <div className="flex flex-wrap items-center justify-between gap-x-4">
        <div className="grow basis-60">
          <h2 className="font-display text-heading font-bold">
            {t("uploads.count", { sent: sent.length, total: uploads.length })}
          </h2>
          {uploads.some(isUnderWay) && (
            <p className="text-secondary text-muted">{t("uploads.keepOpen")}</p>
          )}
        </div>
        {droppedKind && (
          <Button variant="soft" isBusy={moving.isPending} onClick={() => moving.mutate(movable)}>
            {t("uploads.move", { count: movable.length, kind: t(`kinds.${droppedKind}`) })}
          </Button>
        )}
        {uploads.some(isFinished) && (
          <Button variant="quiet" onClick={() => removeUploads(isFinished)}>
            {t("uploads.clearFinished")}
          </Button>
        )}
      </div>
      <ErrorAlert error={moving.error} />
      <ul aria-label={t("uploads.title")} className="max-h-64 overflow-y-auto">
        {[...others, ...sent].map((upload) => (
          <MemoizedUploadRow key={upload.id} upload={upload} />
        ))}
      </ul>
    </Card>
  );
}
