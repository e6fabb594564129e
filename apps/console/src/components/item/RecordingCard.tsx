import { mdiCheckCircle, mdiRefresh, mdiUpload } from "@mdi/js";
import { type EditorItem, formatBytes, formatClock } from "@savana/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useChange } from "../../hooks/useChange";
import { retryConversion } from "../../services/api/itemsApi";
import { AUDIO_EXTENSIONS } from "../../services/files/recordings";
import { addUploads, useUploads } from "../../stores/uploads";
import { Alert, ErrorAlert } from "../common/Alert";
import { Button, Spinner } from "../common/Button";
import { Card } from "../common/Card";
import { FileButton } from "../common/FileButton";
import { Icon } from "../common/Icon";
import { UploadRow } from "../uploads/UploadRow";

function ConversionState({ item }: { item: EditorItem }): ReactElement {
  const { t } = useTranslation();
  const { recording, durationSec, mediaBytes } = item;

  if (recording?.failure) {
    return (
      <Alert>
        <p className="font-semibold">{recording.fileName}</p>
        {t(`recording.${recording.failure}`)}
      </Alert>
    );
  }
  if (recording?.state === "converting") {
    return (
      <p className="flex items-center gap-2 rounded-control bg-faint p-3 text-secondary text-accentText">
        <Spinner />
        {t("recording.convertingText")}
      </p>
    );
  }
  if (!durationSec || !mediaBytes) return <p className="text-muted">{t("uploads.formats")}</p>;

  const facts = [formatClock(durationSec), formatBytes(mediaBytes), recording?.fileName];
  return (
    <p className="flex flex-wrap items-center gap-x-2 text-secondary text-muted">
      <Icon path={mdiCheckCircle} size={20} className="text-done" />
      <span className="font-semibold text-done">{t("recording.ready")}</span>
      <span className="min-w-0">{facts.filter(Boolean).join(" · ")}</span>
    </p>
  );
}

export function RecordingCard({ item }: { item: EditorItem }): ReactElement {
  const { t } = useTranslation();
  const { uploads } = useUploads();
  const unsent = uploads.filter(
    ({ target, state }) => target.itemId === item.id && state !== "sent",
  );
  const retrying = useChange("items", retryConversion);
  const { audioUrl, recording } = item;

  return (
    <Card title={t("recording.title")}>
      <div aria-live="polite">
        <ConversionState item={item} />
      </div>
      {audioUrl && recording && recording.state !== "ready" && (
        <p className="text-secondary text-muted">{t("recording.oldAudioStays")}</p>
      )}
      <ul aria-label={t("uploads.title")} className="empty:hidden">
        {unsent.map((upload) => (
          <UploadRow key={upload.id} upload={upload} />
        ))}
      </ul>
      <ErrorAlert error={retrying.error} />
      <div className="flex flex-wrap items-center gap-3">
        {audioUrl && (
          <audio
            controls
            preload="metadata"
            src={audioUrl}
            aria-label={t("recording.title")}
            className="h-target min-w-0 grow"
          />
        )}
        {recording?.state === "failed" && (
          <Button
            icon={mdiRefresh}
            isBusy={retrying.isPending}
            onClick={() => retrying.mutate(item.id)}
          >
            {t("common.retry")}
          </Button>
        )}
        <FileButton
          variant="soft"
          icon={mdiUpload}
          accept={AUDIO_EXTENSIONS}
          onFiles={(files) => addUploads(files, { itemId: item.id })}
        >
          {t(audioUrl || recording ? "recording.replace" : "recording.choose")}
        </FileButton>
      </div>
    </Card>
  );
}
