import { useNavigation } from "@react-navigation/native";
import { isNeutralName } from "@savana/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useProfile } from "../../hooks/account/useProfile";
import { authorName } from "../../services/community/authorName";
import { Card } from "../common/Card";
import { ListRow } from "../common/ListRow";
import { SignInInvitation } from "./SignInInvitation";

/** Who is using the app, for the Me tab. */
export function AccountCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useProfile();
  const needsName = profile !== null && isNeutralName(profile.displayName);
  return (
    <Card className="py-1">
      {profile ? (
        <ListRow
          icon="account-circle-outline"
          label={authorName(profile, t)}
          hint={needsName ? t("account.addName") : profile.email}
          onPress={() => navigation.navigate(needsName ? "DisplayName" : "Settings")}
        />
      ) : (
        <SignInInvitation />
      )}
    </Card>
  );
}
