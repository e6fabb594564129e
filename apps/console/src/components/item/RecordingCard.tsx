import { mdiCheckCircle, mdiRefresh, mdiUpload } from "@mdi/js";
import { type EditorItem, formatBytes, formatClock } from "@savana/core";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useChange } from "../../hooks/useChange";
import { useDroppedFiles } from "../../hooks/useDroppedFiles";
import { retryConversion } from "../../services/api/itemsApi";
import { dismissFailedRecording } from "../../services/api/uploadApi";
import { isRecording, RECORDING_EXTENSIONS } from "../../services/files/recordings";
import { addUploads, useUploads } from "../../stores/uploads";
import { Alert, ErrorAlert } from "../common/Alert";
import { Button, Spinner } from "../common/Button";
import { Card } from "../common/Card";
import { ConfirmDialog } from "../common/ConfirmDialog";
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
  if (item.isFileMissing) return <Alert>{t("recording.missingText")}</Alert>;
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
  const dismissing = useChange("items", dismissFailedRecording);
  const [replacement, setReplacement] = useState<File>();
  const { audioUrl, recording, isFileMissing } = item;
  const hasFailed = recording?.state === "failed";
  const canBeRemade = isFileMissing && recording?.state === "ready";

  function upload(file: File): void {
    setReplacement(undefined);
    addUploads([file], { itemId: item.id });
  }

  // A drop can be a slip of the hand, so it replaces nothing without asking.
  useDroppedFiles((files) => {
    const file = files.find(isRecording) ?? files[0];
    if (!file) return;
    if (audioUrl && isRecording(file)) setReplacement(file);
    else upload(file);
  });

  return (
    <Card title={t("recording.title")}>
      <div aria-live="polite">
        <ConversionState item={item} />
      </div>
      {audioUrl && !isFileMissing && recording && recording.state !== "ready" && (
        <p className="text-secondary text-muted">{t("recording.oldAudioStays")}</p>
      )}
      <ul aria-label={t("uploads.title")} className="empty:hidden">
        {unsent.map((upload) => (
          <UploadRow key={upload.id} upload={upload} />
        ))}
      </ul>
      <ErrorAlert error={retrying.error ?? dismissing.error} />
      <div className="flex flex-wrap items-center gap-3">
        {audioUrl && !isFileMissing && (
          <audio
            controls
            preload="metadata"
            src={audioUrl}
            aria-label={t("recording.title")}
            className="h-target min-w-0 grow"
          />
        )}
        {(hasFailed || canBeRemade) && (
          <Button
            icon={mdiRefresh}
            isBusy={retrying.isPending}
            onClick={() => retrying.mutate(item.id)}
          >
            {t(hasFailed ? "common.retry" : "recording.remake")}
          </Button>
        )}
        {hasFailed && audioUrl && (
          <Button isBusy={dismissing.isPending} onClick={() => dismissing.mutate(item.id)}>
            {t("recording.keepEarlier")}
          </Button>
        )}
        <FileButton
          variant="soft"
          icon={mdiUpload}
          accept={RECORDING_EXTENSIONS}
          onFiles={([file]) => upload(file)}
        >
          {t(audioUrl || recording ? "recording.replace" : "recording.choose")}
        </FileButton>
      </div>
      {replacement && (
        <ConfirmDialog
          title={t("recording.replace")}
          text={t("recording.replaceWith", { name: replacement.name })}
          action={t("body.replace")}
          onConfirm={() => upload(replacement)}
          onClose={() => setReplacement(undefined)}
        />
      )}
    </Card>
  );
}
