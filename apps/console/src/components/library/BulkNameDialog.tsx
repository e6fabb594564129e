import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import type { NameType } from "../../hooks/useNames";
import type { ChangeForMany } from "../../services/api/itemsApi";
import type { Progress } from "../common/ConfirmDialog";
import { FormDialog } from "../common/FormDialog";
import { NameField } from "../names/NameField";

const choiceSchema = z.object({ choice: z.string().min(1, "required") });

const FIELDS = {
  speaker: { name: "speaker", label: "item.speaker" },
  topic: { name: "addTopic", label: "item.topics" },
  series: { name: "seriesId", label: "item.seriesId" },
} as const;

export interface BulkDialogProps {
  count: number;
  progress: Progress;
  onApply: (change: ChangeForMany) => void;
  onClose: () => void;
}

export function BulkNameDialog({
  type,
  count,
  onApply,
  ...dialog
}: BulkDialogProps & { type: NameType }): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(choiceSchema), defaultValues: { choice: "" } });
  return (
    <FormDialog
      {...dialog}
      title={t(`bulk.${type}`)}
      form={form}
      action={t("bulk.apply", { count })}
      onSubmit={({ choice }) => onApply({ [FIELDS[type].name]: choice })}
    >
      {type === "series" && <p className="text-muted">{t("bulk.seriesOrder")}</p>}
      <NameField name="choice" type={type} label={t(FIELDS[type].label)} blank="" isAlwaysOpen />
    </FormDialog>
  );
}
