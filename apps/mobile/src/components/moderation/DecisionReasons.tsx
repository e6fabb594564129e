import { DECISION_REASONS, type DecisionReason } from "@savana/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Choice } from "../common/Choice";
import { Text } from "../common/Text";

interface DecisionReasonsProps {
  selected: DecisionReason | undefined;
  onSelect(reason: DecisionReason): void;
}

export function DecisionReasons({ selected, onSelect }: DecisionReasonsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t("moderation.whichGuideline")} className="gap-2">
      <Text strong>{t("moderation.whichGuideline")}</Text>
      {DECISION_REASONS.map((reason) => (
        <Choice
          key={reason}
          label={t(`moderation.reasons.${reason}`)}
          isSelected={reason === selected}
          onPress={() => onSelect(reason)}
        />
      ))}
      <Text variant="secondary" tone="muted">
        {t("moderation.writerIsTold")}
      </Text>
    </View>
  );
}
