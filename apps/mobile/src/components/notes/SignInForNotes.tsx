import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../common/EmptyState";

export function SignInForNotes(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      scene="olaBook"
      title={t("notes.guestTitle")}
      message={t("notes.guestHint")}
      action={{ label: t("account.signIn"), onPress: () => navigation.navigate("SignIn") }}
    />
  );
}
