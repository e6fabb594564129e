import AppIcon from "@savana/theme/art/app-icon.svg";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { Button } from "../../components/common/Button";
import { Scene } from "../../components/common/Scene";
import { Screen } from "../../components/common/Screen";
import { Text } from "../../components/common/Text";
import { LanguageChoices } from "../../components/settings/LanguageChoices";
import { useServices } from "../../hooks/useServices";

export function OnboardingScreen(): ReactNode {
  const { t } = useTranslation();
  const { settings } = useServices();
  return (
    <Screen isFullBleed>
      <ScrollView bounces={false} contentContainerClassName="grow">
        <Scene name="dawn" className="min-h-[180px] flex-1" />
        <View className="-mt-5 gap-6 rounded-t-sheet bg-surface px-gutter py-6">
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
          <Button label={t("common.continue")} onPress={() => settings.hasOnboarded.set(true)} />
        </View>
      </ScrollView>
    </Screen>
  );
}
