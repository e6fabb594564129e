import { zodResolver } from "@hookform/resolvers/zod";
import {
  DAY_DESCRIPTION_MAX,
  DAY_TITLE_MAX,
  type DayFields,
  dayFieldsSchema,
  type EditorDay,
} from "@savana/core";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useChange } from "../../hooks/useChange";
import { deleteDay, saveDay } from "../../services/api/daysApi";
import { ConfirmedButton } from "../common/ConfirmedButton";
import { DayField } from "../common/DayField";
import { BilingualField, FieldPair } from "../common/Field";
import { FormDialog } from "../common/FormDialog";
import { TalkField } from "./TalkField";

const NEW_DAY: DayFields = {
  heldOn: "",
  isPoya: true,
  titleSi: "",
  titleEn: "",
  descriptionSi: "",
  descriptionEn: "",
  itemId: null,
};

interface DayDialogProps {
  /** Without it, a new day is added. */
  day?: EditorDay;
  onSaved: (heldOn: string) => void;
  onClose: () => void;
}

export function DayDialog({ day, onSaved, onClose }: DayDialogProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(dayFieldsSchema), defaultValues: day ?? NEW_DAY });
  const saving = useChange("days", (fields: DayFields) => saveDay(fields, day));
  const deleting = useChange("days", deleteDay);

  const deleteButton = day && (
    <ConfirmedButton
      variant="danger"
      isDestructive
      action={t("common.delete")}
      title={t("days.deleteTitle")}
      text={t("days.deleteText")}
      progress={deleting}
      onConfirm={() => deleting.mutate(day.id, { onSuccess: onClose })}
    />
  );

  return (
    <FormDialog
      title={t(day ? "days.edit" : "days.add")}
      form={form}
      progress={saving}
      otherAction={deleteButton}
      onSubmit={(fields) => saving.mutate(fields, { onSuccess: () => onSaved(fields.heldOn) })}
      onClose={onClose}
    >
      <BilingualField name="title" label={t("item.title")} max={DAY_TITLE_MAX} />
      <FieldPair>
        <DayField name="heldOn" label={t("quotes.day")} />
        <TalkField
          savedTitle={{ titleSi: day?.itemTitleSi ?? null, titleEn: day?.itemTitleEn ?? null }}
        />
      </FieldPair>
      <label className="flex min-h-target w-fit cursor-pointer items-center gap-3">
        <input type="checkbox" className="size-5 accent-accent" {...form.register("isPoya")} />
        {t("days.isPoya")}
      </label>
      <BilingualField
        name="description"
        label={t("days.words")}
        max={DAY_DESCRIPTION_MAX}
        rows={3}
      />
    </FormDialog>
  );
}
