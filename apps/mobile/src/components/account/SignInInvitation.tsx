import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useServices } from "../../hooks/useServices";
import { useStoredValue } from "../../hooks/useStored";
import { Button } from "../common/Button";
import { Text } from "../common/Text";

function useWording(): "deleted" | "signedOut" | "invitation" {
  const { account } = useServices();
  const wasDeleted = useStoredValue(account.wasDeleted);
  const wasSignedOut = useStoredValue(account.wasSignedOut);
  if (wasDeleted) return "deleted";
  return wasSignedOut ? "signedOut" : "invitation";
}

/** The inside of a card that invites a guest to sign in, or says why they were signed out. */
export function SignInInvitation(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const wording = useWording();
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
