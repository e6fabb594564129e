import { REPORT_REASONS, type ReportForm } from "@savana/core";
import type { ReactNode } from "react";
import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Choice } from "../common/Choice";
import { Text } from "../common/Text";

interface ReasonFieldProps {
  control: Control<ReportForm>;
  label: string;
}

export function ReasonField({ control, label }: ReasonFieldProps): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: "reason" });
  return (
    <View role="radiogroup" aria-label={label} className="gap-2">
      {REPORT_REASONS.map((reason) => (
        <Choice
          key={reason}
          label={t(`report.reasons.${reason}`)}
          isSelected={reason === field.value}
          onPress={() => field.onChange(reason)}
        />
      ))}
      {fieldState.error && (
        <Text role="alert" variant="secondary" tone="danger">
          {t("report.chooseReason")}
        </Text>
      )}
    </View>
  );
}
