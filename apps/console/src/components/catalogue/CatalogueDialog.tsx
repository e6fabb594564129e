import { mdiTableArrowDown, mdiTableArrowUp } from "@mdi/js";
import {
  type DayOrder,
  type EditorFilter,
  type Language,
  localDay,
  type Names,
} from "@savana/core";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useChange } from "../../hooks/useChange";
import { useFilters } from "../../hooks/useFilters";
import { useItems } from "../../hooks/useItems";
import { useLanguage } from "../../hooks/useLanguage";
import { importCatalogue, loadCatalogue } from "../../services/api/itemsApi";
import { loadNames } from "../../services/api/namesApi";
import { writeCatalogue } from "../../services/catalogue/columns";
import {
  changesIn,
  type ImportPreview,
  previewImport,
} from "../../services/catalogue/previewImport";
import { SHEET_EXTENSIONS } from "../../services/sheets/readSheet";
import { showToast } from "../../stores/toast";
import { ErrorAlert } from "../common/Alert";
import { Button } from "../common/Button";
import { DayOrderQuestion } from "../common/DayOrderQuestion";
import { Dialog, DialogActions } from "../common/Dialog";
import { FileButton } from "../common/FileButton";
import { ChangeList } from "./ChangeList";

const STEPS = ["export", "edit", "import"] as const;

async function downloadSheet(filters: EditorFilter, language: Language): Promise<void> {
  const [items, names] = await Promise.all([loadCatalogue(filters), loadNames()]);
  const sheet = new Blob([writeCatalogue(items, names, language)], { type: "text/csv" });
  const link = document.createElement("a");
  link.href = URL.createObjectURL(sheet);
  link.download = `savana-catalogue-${localDay(Date.now())}.csv`;
  link.click();
  URL.revokeObjectURL(link.href);
}

async function loadPreview(sheet: {
  file: File;
  order?: DayOrder;
}): Promise<{ preview: ImportPreview; names: Names }> {
  const [items, names] = await Promise.all([loadCatalogue({}), loadNames()]);
  return { preview: await previewImport(sheet.file, { items, names }, sheet.order), names };
}

export function CatalogueDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { filters } = useFilters();
  const total = useItems(filters).data?.total ?? 0;
  const exporting = useMutation({ mutationFn: () => downloadSheet(filters, language) });
  const reading = useMutation({ mutationFn: loadPreview });
  const saving = useChange("items", importCatalogue);
  const { data: read, variables: sheet } = reading;
  const changes = read ? changesIn(read.preview) : [];
  const hasAmbiguousDate = read?.preview.refused.some(({ problem }) => problem === "ambiguousDate");

  function save(): void {
    saving.mutate(changes, {
      onSuccess: () => {
        showToast(t("common.saved"));
        onClose();
      },
      // Another editor may have saved meanwhile, so the preview is made again.
      onError: () => sheet && reading.mutate(sheet),
    });
  }

  return (
    <Dialog title={t("catalogue.title")} width={read ? "widest" : "wide"} onClose={onClose}>
      {sheet && (sheet.order || hasAmbiguousDate) && (
        <DayOrderQuestion
          chosen={sheet.order}
          onChoose={(order) => reading.mutate({ ...sheet, order })}
        />
      )}
      {read ? (
        <ChangeList {...read} />
      ) : (
        <ol className="list-decimal space-y-2 pl-6 text-muted">
          {STEPS.map((step) => (
            <li key={step}>{t(`catalogue.steps.${step}`)}</li>
          ))}
        </ol>
      )}
      <ErrorAlert error={exporting.error ?? reading.error ?? saving.error} />
      <DialogActions>
        {!read && (
          <Button
            variant="soft"
            icon={mdiTableArrowDown}
            disabled={total === 0}
            isBusy={exporting.isPending}
            onClick={() => exporting.mutate()}
          >
            {t("catalogue.export", { count: total })}
          </Button>
        )}
        <FileButton
          variant={read ? "plain" : "primary"}
          icon={mdiTableArrowUp}
          accept={SHEET_EXTENSIONS}
          isBusy={reading.isPending}
          onFiles={([file]) => reading.mutate({ file }, { onSuccess: saving.reset })}
        >
          {t("catalogue.import")}
        </FileButton>
        {changes.length > 0 && (
          <Button variant="primary" isBusy={saving.isPending} onClick={save}>
            {t("catalogue.save", { count: changes.length })}
          </Button>
        )}
      </DialogActions>
    </Dialog>
  );
}
