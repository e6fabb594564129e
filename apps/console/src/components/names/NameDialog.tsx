import { zodResolver } from "@hookform/resolvers/zod";
import {
  type Bilingual,
  type EditorLabel,
  hasSinhalaLetters,
  type LabelFields,
  labelFieldsSchema,
  type LabelType,
  NAME_MAX,
  SERIES_DESCRIPTION_MAX,
  type SeriesFields,
  seriesFieldsSchema,
  TEACHER_DESCRIPTION_MAX,
  TITLE_MAX,
} from "@savana/core";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useChange } from "../../hooks/useChange";
import type { NameChoice, NameType } from "../../hooks/useNames";
import { saveLabel, saveSeries } from "../../services/api/namesApi";
import { BilingualField } from "../common/Field";
import { FormDialog } from "../common/FormDialog";

interface NameDialogProps {
  /** What is being edited. Without it, a new one is made, starting from `typed`. */
  existing?: NameChoice;
  typed?: string;
  onSaved?: (value: string) => void;
  onClose: () => void;
}

type FormProps = Omit<NameDialogProps, "onSaved"> & {
  title: string;
  onSuccess: (value: string) => void;
};

/** Puts a name in the box of the language that its letters belong to. */
function byScript(name = ""): Bilingual<"name"> {
  return hasSinhalaLetters(name) ? { nameSi: name, nameEn: "" } : { nameSi: "", nameEn: name };
}

function namesOf({ name, nameSi, nameEn }: EditorLabel): Bilingual<"name"> {
  const stored = byScript(name);
  return { nameSi: nameSi ?? stored.nameSi, nameEn: nameEn ?? stored.nameEn };
}

function LabelForm({
  type,
  existing,
  typed,
  onSuccess,
  ...dialog
}: FormProps & { type: LabelType }): ReactElement {
  const { t } = useTranslation();
  const label = existing?.label;
  const form = useForm({
    resolver: zodResolver(labelFieldsSchema),
    defaultValues: {
      ...(label ? namesOf(label) : byScript(typed)),
      descriptionSi: label?.descriptionSi ?? "",
      descriptionEn: label?.descriptionEn ?? "",
    },
  });
  const saving = useChange("names", (fields: LabelFields) => saveLabel(type, fields, label));
  return (
    <FormDialog
      {...dialog}
      form={form}
      progress={saving}
      onSubmit={(fields) => saving.mutate(fields, { onSuccess })}
    >
      <BilingualField name="name" label={t("names.name")} max={NAME_MAX} />
      {type === "speaker" && (
        <BilingualField
          name="description"
          label={t("days.words")}
          max={TEACHER_DESCRIPTION_MAX}
          rows={4}
        />
      )}
    </FormDialog>
  );
}

function SeriesForm({ existing, typed, onSuccess, ...dialog }: FormProps): ReactElement {
  const { t } = useTranslation();
  const series = existing?.series;
  const { nameSi, nameEn } = existing ?? byScript(typed);
  const form = useForm({
    resolver: zodResolver(seriesFieldsSchema),
    defaultValues: {
      titleSi: nameSi ?? "",
      titleEn: nameEn ?? "",
      descriptionSi: series?.descriptionSi ?? "",
      descriptionEn: series?.descriptionEn ?? "",
    },
  });
  const saving = useChange("names", (fields: SeriesFields) => saveSeries(fields, series));
  return (
    <FormDialog
      {...dialog}
      form={form}
      progress={saving}
      onSubmit={(fields) => saving.mutate(fields, { onSuccess })}
    >
      <BilingualField name="title" label={t("item.title")} max={TITLE_MAX} />
      <BilingualField
        name="description"
        label={t("item.description")}
        max={SERIES_DESCRIPTION_MAX}
        rows={4}
      />
    </FormDialog>
  );
}

export function NameDialog({
  type,
  onSaved,
  ...props
}: NameDialogProps & { type: NameType }): ReactElement {
  const { t } = useTranslation();
  const title = t(props.existing ? `names.list.${type}` : `names.add.${type}`);

  function finish(value: string): void {
    onSaved?.(value);
    props.onClose();
  }

  if (type === "series") return <SeriesForm {...props} title={title} onSuccess={finish} />;
  return <LabelForm {...props} type={type} title={title} onSuccess={finish} />;
}
