import { type ReactNode, useState } from "react";
import { ScrollView, View } from "react-native";
import { OnboardingAccountStep } from "../../components/account/OnboardingAccountStep";
import { OnboardingLanguageStep } from "../../components/account/OnboardingLanguageStep";
import { Scene } from "../../components/common/Scene";
import { Screen } from "../../components/common/Screen";
import { useServices } from "../../hooks/useServices";
import { useIsDark } from "../../hooks/useTheme";

export function OnboardingScreen(): ReactNode {
  const { owner, settings } = useServices();
  const isDark = useIsDark();
  const [hasLanguage, setHasLanguage] = useState(false);

  // Someone who closed the app while it asked their name has signed in already.
  function leaveLanguageStep(): void {
    if (owner.isGuest) setHasLanguage(true);
    else settings.setState({ hasOnboarded: true });
  }

  return (
    <Screen isFullBleed>
      <ScrollView bounces={false} contentContainerClassName="grow">
        <Scene name={isDark ? "moon" : "dawn"} className="min-h-[180px] flex-1" />
        <View className="-mt-5 gap-6 rounded-t-sheet bg-surface px-gutter py-6">
          {hasLanguage ? (
            <OnboardingAccountStep onBack={() => setHasLanguage(false)} />
          ) : (
            <OnboardingLanguageStep onContinue={leaveLanguageStep} />
          )}
        </View>
      </ScrollView>
    </Screen>
  );
}
