import { useFocusEffect } from "@react-navigation/native";
import { type ReactNode, useCallback } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useRequireAccount } from "../../hooks/account/useRequireAccount";
import { useServices } from "../../hooks/useServices";
import { Button } from "../common/Button";
import { Text } from "../common/Text";

/** Onboarding's second step: sign in, or go on as a guest. */
export function OnboardingAccountStep({ onBack }: { onBack(): void }): ReactNode {
  const { t } = useTranslation();
  const { device, settings } = useServices();
  const requireAccount = useRequireAccount();
  const finish = (): void => settings.setState({ hasOnboarded: true });
  useFocusEffect(useCallback(() => device.lifecycle.onBackPress(onBack), [device, onBack]));

  return (
    <>
      <View className="gap-1">
        <Text variant="heading" role="heading">
          {t("account.invitationHeading")}
        </Text>
        <Text tone="muted">{t("account.invitationMessage")}</Text>
      </View>
      <View className="gap-3">
        <Button label={t("account.signIn")} onPress={() => requireAccount(finish)} />
        <Button label={t("account.continueAsGuest")} variant="soft" onPress={finish} />
        <Button
          label={t("settings.language")}
          icon="translate"
          variant="plain"
          size="small"
          className="-mb-3"
          onPress={onBack}
        />
      </View>
    </>
  );
}
