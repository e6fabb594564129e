import { zodResolver } from "@hookform/resolvers/zod";
import {
  QUOTE_SOURCE_MAX,
  QUOTE_TEXT_MAX,
  type QuoteFields,
  quoteFieldsSchema,
} from "@savana/core";
import type { ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useChange } from "../../hooks/useChange";
import { deleteQuote, saveQuote } from "../../services/api/quotesApi";
import { ConfirmedButton } from "../common/ConfirmedButton";
import { DayField } from "../common/DayField";
import { BilingualField, FieldPair, TextField } from "../common/Field";
import { FormDialog } from "../common/FormDialog";
import { OldFontAlert } from "../item/OldFontAlert";
import type { CalendarDay } from "./MonthGrid";

export function QuoteDialog({
  day,
  quote,
  onClose,
}: CalendarDay & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(quoteFieldsSchema),
    defaultValues: {
      showOn: day,
      textSi: quote?.textSi ?? "",
      textEn: quote?.textEn ?? "",
      sourceSi: quote?.sourceSi ?? "",
      source: quote && quote.source !== quote.sourceSi ? quote.source : "",
    },
  });
  const textSi = useWatch({ control: form.control, name: "textSi" });
  const saving = useChange("quotes", (fields: QuoteFields) => saveQuote(fields, quote));
  const deleting = useChange("quotes", deleteQuote);

  const deleteButton = quote && (
    <ConfirmedButton
      variant="danger"
      isDestructive
      action={t("common.delete")}
      title={t("quotes.deleteTitle")}
      text={t("quotes.deleteText")}
      progress={deleting}
      onConfirm={() => deleting.mutate(quote.id, { onSuccess: onClose })}
    />
  );

  return (
    <FormDialog
      title={t(quote ? "quotes.edit" : "quotes.add")}
      form={form}
      progress={saving}
      otherAction={deleteButton}
      onSubmit={(fields) => saving.mutate(fields, { onSuccess: onClose })}
      onClose={onClose}
    >
      <BilingualField name="text" label={t("quotes.text")} max={QUOTE_TEXT_MAX} rows={5} />
      <OldFontAlert text={textSi ?? null} />
      <FieldPair>
        <TextField
          name="sourceSi"
          language="si"
          label={t("quotes.source")}
          max={QUOTE_SOURCE_MAX}
        />
        <TextField name="source" language="en" label={t("quotes.source")} max={QUOTE_SOURCE_MAX} />
        <DayField name="showOn" label={t("quotes.day")} />
      </FieldPair>
    </FormDialog>
  );
}
