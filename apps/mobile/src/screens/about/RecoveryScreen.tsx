import { type Language, LANGUAGES } from "@savana/core";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, useEffect } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button } from "../../components/common/Button";
import { Scene } from "../../components/common/Scene";
import { Text } from "../../components/common/Text";
import { createI18n } from "../../i18n/createI18n";

export type Failure = "start" | "screen";

interface RecoveryScreenProps {
  failure: Failure;
  /** With null it speaks both. */
  language: Language | null;
  onContinue(): void;
}

/** It uses neither the services nor navigation, since either may be what failed. */
export function RecoveryScreen({ failure, language, onContinue }: RecoveryScreenProps): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const wordings = (language ? [language] : LANGUAGES).map((each) =>
    createI18n(each).t(`recovery.${failure}`, { returnObjects: true }),
  );
  useEffect(() => void hideSplashScreen(), []);

  return (
    <View className="flex-1 bg-surface" style={{ paddingTop: top, paddingBottom: bottom }}>
      <StatusBar style="auto" />
      <ScrollView contentContainerClassName="grow items-center justify-center gap-5 px-gutter py-4">
        <Scene name="lotus" className="h-36 w-36 rounded-full" />
        {wordings.map(({ title, message }) => (
          <View key={title} className="gap-2">
            <Text variant="heading" role="heading" className="text-center">
              {title}
            </Text>
            <Text tone="muted" className="text-center">
              {message}
            </Text>
          </View>
        ))}
      </ScrollView>
      <Button
        label={wordings.map(({ action }) => action).join("\n")}
        onPress={onContinue}
        className="mx-gutter mb-5"
      />
    </View>
  );
}
