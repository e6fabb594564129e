import { mdiUpload } from "@mdi/js";
import clsx from "clsx";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useDroppedFiles } from "../../hooks/useDroppedFiles";
import type { UploadTarget } from "../../services/api/uploadApi";
import { RECORDING_EXTENSIONS } from "../../services/files/recordings";
import { addUploads } from "../../stores/uploads";
import { FileButton } from "../common/FileButton";
import { Scene } from "../common/Scene";

export function DropZone({ kind }: Required<Pick<UploadTarget, "kind">>): ReactElement {
  const { t } = useTranslation();
  const upload = (files: File[]): void => addUploads(files, { kind });
  const isHolding = useDroppedFiles(upload);

  return (
    <section
      className={clsx(
        "flex flex-wrap items-center gap-4 rounded-card border-2 border-dashed p-4 transition-colors",
        isHolding ? "border-progress bg-selected" : "border-accent/50 bg-faint",
      )}
    >
      <Scene name="bodhi" className="hidden size-20 rounded-control sm:block" />
      <div className="grow basis-60">
        <h2 className="font-display text-heading font-bold">{t("uploads.dropTitle")}</h2>
        <p className="text-secondary">{t("uploads.dropText", { kind: t(`kinds.${kind}`) })}</p>
        <p className="text-secondary text-muted">{t("uploads.formats")}</p>
      </div>
      <FileButton
        variant="primary"
        icon={mdiUpload}
        accept={RECORDING_EXTENSIONS}
        multiple
        onFiles={upload}
        className="h-button max-sm:w-full"
      >
        {t("uploads.choose")}
      </FileButton>
    </section>
  );
}
