import type { DayOrder } from "@savana/core";
import { mdiFileDelimited } from "@mdi/js";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useChange } from "../../hooks/useChange";
import { findTakenDays, importQuotes } from "../../services/api/quotesApi";
import {
  type CheckedRow,
  checkRows,
  leaveOutTakenDays,
  quotesIn,
} from "../../services/quotes/checkRows";
import { readQuoteSheet } from "../../services/quotes/readQuoteSheet";
import { SHEET_EXTENSIONS } from "../../services/sheets/readSheet";
import { showToast } from "../../stores/toast";
import { ErrorAlert } from "../common/Alert";
import { Badge } from "../common/Badge";
import { Button } from "../common/Button";
import { DayOrderQuestion } from "../common/DayOrderQuestion";
import { Dialog, DialogActions } from "../common/Dialog";
import { FileButton } from "../common/FileButton";
import { ExampleSheet, SheetPreview } from "./SheetPreview";

async function previewImport(sheet: { file: File; order?: DayOrder }): Promise<CheckedRow[]> {
  const rows = checkRows(await readQuoteSheet(sheet.file), sheet.order);
  return leaveOutTakenDays(rows, await findTakenDays(quotesIn(rows).map(({ showOn }) => showOn)));
}

interface ImportDialogProps {
  onImported: (firstDay?: string) => void;
  onClose: () => void;
}

export function ImportDialog({ onImported, onClose }: ImportDialogProps): ReactElement {
  const { t } = useTranslation();
  const preview = useMutation({ mutationFn: previewImport });
  const saving = useChange("quotes", importQuotes);
  const { data: rows = [], variables: sheet } = preview;
  const quotes = quotesIn(rows);
  const leftOut = rows.length - quotes.length;

  function save(): void {
    saving.mutate(quotes, {
      onSuccess: () => {
        showToast(t("common.saved"));
        onImported(quotes[0]?.showOn);
        onClose();
      },
      // Another editor may have taken a day meanwhile. A new preview names its row.
      onError: () => sheet && preview.mutate(sheet),
    });
  }

  return (
    <Dialog title={t("quoteImport.title")} width="widest" onClose={onClose}>
      {sheet && (sheet.order || rows.some(({ problem }) => problem === "ambiguousDate")) && (
        <DayOrderQuestion
          chosen={sheet.order}
          onChoose={(order) => preview.mutate({ ...sheet, order })}
        />
      )}
      {preview.isSuccess ? (
        <>
          <p className="flex flex-wrap items-center gap-2">
            <span className="mr-auto min-w-0 text-muted">{sheet?.file.name}</span>
            <Badge tone="done">{t("quoteImport.ready", { count: quotes.length })}</Badge>
            {leftOut > 0 && (
              <Badge tone="danger">{t("quoteImport.leftOut", { count: leftOut })}</Badge>
            )}
          </p>
          <SheetPreview rows={rows} />
        </>
      ) : (
        <>
          <p className="text-muted">{t("quoteImport.about")}</p>
          <ExampleSheet />
        </>
      )}
      <ErrorAlert error={preview.error ?? saving.error} />
      <DialogActions>
        <FileButton
          variant={preview.isSuccess ? "plain" : "primary"}
          icon={mdiFileDelimited}
          accept={SHEET_EXTENSIONS}
          isBusy={preview.isPending}
          onFiles={([file]) => preview.mutate({ file }, { onSuccess: saving.reset })}
        >
          {t("quoteImport.choose")}
        </FileButton>
        {quotes.length > 0 && (
          <Button variant="primary" isBusy={saving.isPending} onClick={save}>
            {t("quoteImport.save", { count: quotes.length })}
          </Button>
        )}
      </DialogActions>
    </Dialog>
  );
}
