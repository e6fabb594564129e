import AppIcon from "@savana/theme/art/app-icon.svg";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../common/Button";
import { Text } from "../common/Text";
import { LanguageChoices } from "../settings/LanguageChoices";

export function OnboardingLanguageStep({ onContinue }: { onContinue(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <View className="flex-row items-center gap-3">
        <View aria-hidden className="overflow-hidden rounded-card">
          <AppIcon width={56} height={56} />
        </View>
        <View className="flex-1">
          <Text variant="display" role="heading">
            සවන · Savana
          </Text>
          <Text variant="secondary" tone="muted">
            {t("onboarding.tagline")}
          </Text>
        </View>
      </View>
      <LanguageChoices />
      <Button label={t("common.continue")} onPress={onContinue} />
    </>
  );
}
