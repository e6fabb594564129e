import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useServices } from "../../hooks/useServices";
import { useStoredValue } from "../../hooks/useStored";
import { Button } from "../common/Button";
import { Text } from "../common/Text";

/** The inside of a card that invites a guest to sign in, or says that they were signed out. */
export function SignInInvitation(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const wording = useStoredValue(useServices().account.wasSignedOut) ? "signedOut" : "invitation";
  return (
    <View className="gap-1 px-4 py-3">
      <Text variant="title">{t(`account.${wording}Heading`)}</Text>
      <Text variant="secondary" tone="muted">
        {t(`account.${wording}Message`)}
      </Text>
      <Button
        label={t("account.signIn")}
        variant="soft"
        size="small"
        className="mt-2"
        onPress={() => navigation.navigate("SignIn")}
      />
    </View>
  );
}
