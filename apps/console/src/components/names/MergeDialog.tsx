import { zodResolver } from "@hookform/resolvers/zod";
import { labelMergeSchema, type LabelType } from "@savana/core";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useChange } from "../../hooks/useChange";
import { mergeLabels } from "../../services/api/namesApi";
import { showToast } from "../../stores/toast";
import { FieldPair } from "../common/Field";
import { FormDialog } from "../common/FormDialog";
import { NameField } from "./NameField";

export function MergeDialog({
  type,
  onClose,
}: {
  type: LabelType;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(labelMergeSchema),
    defaultValues: { type, from: "", into: "" },
  });
  const merging = useChange("names", mergeLabels);

  function finish(): void {
    showToast(t("names.merged"));
    onClose();
  }

  return (
    <FormDialog
      title={t("names.merge")}
      form={form}
      progress={merging}
      action={t("names.mergeAction")}
      onSubmit={(merge) => merging.mutate(merge, { onSuccess: finish })}
      onClose={onClose}
    >
      <p className="text-muted">{t("names.mergeText")}</p>
      <FieldPair>
        <NameField name="from" type={type} label={t("names.mergeFrom")} blank="" isAlwaysOpen />
        <NameField name="into" type={type} label={t("names.mergeInto")} blank="" isAlwaysOpen />
      </FieldPair>
    </FormDialog>
  );
}
