import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { isUnderWay, removeUploads, useUploads } from "../../stores/uploads";
import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { UploadRow } from "./UploadRow";

// Hundreds may be waiting while one reports its progress many times a second.
const SteadyUploadRow = memo(UploadRow);

export function UploadsCard(): ReactElement | null {
  const { t } = useTranslation();
  const { uploads } = useUploads();
  if (uploads.length === 0) return null;

  const sent = uploads.filter(({ state }) => state === "sent");
  const others = uploads.filter(({ state }) => state !== "sent");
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
        {sent.length > 0 && (
          <Button variant="quiet" onClick={() => removeUploads(({ state }) => state === "sent")}>
            {t("uploads.clearFinished")}
          </Button>
        )}
      </div>
      <ul aria-label={t("uploads.title")} className="max-h-64 overflow-y-auto">
        {[...others, ...sent].map((upload) => (
          <SteadyUploadRow key={upload.id} upload={upload} />
        ))}
      </ul>
    </Card>
  );
}
