import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../common/Button";
import { RoundIcon } from "../common/RoundIcon";
import { Sheet } from "../common/Sheet";
import { Text } from "../common/Text";

const GUIDELINES = [
  { name: "kind", icon: "hand-heart-outline" },
  { name: "topic", icon: "spa-outline" },
  { name: "privacy", icon: "lock-outline" },
  { name: "care", icon: "flag-outline" },
] as const;

interface GuidelinesSheetProps {
  /** Given when the member is being asked to agree. */
  onAccept?(): void;
  onClose(): void;
}

export function GuidelinesSheet({ onAccept, onClose }: GuidelinesSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t("guidelines.title")} onClose={onClose}>
      <View className="gap-3.5 px-gutter pt-1">
        {GUIDELINES.map(({ name, icon }) => (
          <View key={name} className="flex-row gap-3">
            <RoundIcon name={icon} />
            <View accessible className="flex-1">
              <Text strong>{t(`guidelines.${name}`)}</Text>
              <Text variant="secondary" tone="muted">
                {t(`guidelines.${name}Hint`)}
              </Text>
            </View>
          </View>
        ))}
        {onAccept && <Button label={t("guidelines.accept")} onPress={onAccept} />}
      </View>
    </Sheet>
  );
}
