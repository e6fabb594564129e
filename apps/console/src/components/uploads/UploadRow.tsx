import {
  mdiAlertCircle,
  mdiCheckCircle,
  mdiClockOutline,
  mdiClose,
  mdiInformation,
  mdiUpload,
} from "@mdi/js";
import { formatBytes } from "@savana/core";
import clsx from "clsx";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Link } from "react-router";
import { canRetry, type QueuedUpload, removeUploads, resumeUploads } from "../../stores/uploads";
import { Button, IconButton } from "../common/Button";
import { Icon } from "../common/Icon";

const FAILED = { icon: mdiAlertCircle, color: "text-danger" };
const LOOKS = {
  waiting: { icon: mdiClockOutline, color: "text-muted" },
  sending: { icon: mdiUpload, color: "text-accentText" },
  interrupted: { icon: mdiClockOutline, color: "text-accentText" },
  sent: { icon: mdiCheckCircle, color: "text-done" },
  known: { icon: mdiInformation, color: "text-accentText" },
  stopped: FAILED,
  diskFull: FAILED,
  tooLarge: FAILED,
  unreadable: FAILED,
  notAudio: FAILED,
};

export function UploadRow({ upload }: { upload: QueuedUpload }): ReactElement {
  const { t } = useTranslation();
  const { file, state, sentBytes, knownItem } = upload;
  const { icon, color } = LOOKS[state];
  const percent = Math.round((100 * sentBytes) / (file.size || 1));

  return (
    <li className="flex items-center gap-3 py-1.5">
      <Icon path={icon} className={color} />
      <div className="min-w-0 grow">
        <p className="font-semibold">{file.name}</p>
        <p className={clsx("text-secondary", color)}>
          {state === "sending"
            ? t("uploads.progress", { sent: formatBytes(sentBytes), total: formatBytes(file.size) })
            : t(`uploads.${state}`, { kind: knownItem && t(`kinds.${knownItem.kind}`) })}
        </p>
        {(state === "sending" || state === "interrupted") && (
          <div
            role="progressbar"
            aria-label={file.name}
            aria-valuenow={percent}
            className="mt-1 h-1.5 rounded-full bg-selected"
          >
            <div className="h-full rounded-full bg-progress" style={{ width: `${percent}%` }} />
          </div>
        )}
      </div>
      {knownItem && (
        <Link
          to={`/items/${knownItem.id}`}
          className="inline-flex min-h-target shrink-0 items-center rounded-control px-2 font-semibold text-accentText hover:underline"
        >
          {t("uploads.open")}
        </Link>
      )}
      {canRetry(upload) && (
        <Button variant="soft" onClick={resumeUploads}>
          {t("common.retry")}
        </Button>
      )}
      <IconButton
        icon={mdiClose}
        label={t("common.removeNamed", { name: file.name })}
        onClick={() => removeUploads(({ id }) => id === upload.id)}
      />
    </li>
  );
}
