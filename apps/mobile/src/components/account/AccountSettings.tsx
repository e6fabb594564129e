import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useProfile } from "../../hooks/account/useProfile";
import { authorName } from "../../services/community/authorName";
import { Icon } from "../common/Icon";
import { ListRow } from "../common/ListRow";
import { RowGroup } from "../common/RowGroup";
import { SignInInvitation } from "./SignInInvitation";
import { SignOutRow } from "./SignOutRow";
import { SyncRow } from "./SyncRow";

export function AccountSettings(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useProfile();
  if (!profile) {
    return (
      <RowGroup title={t("account.title")}>
        <SignInInvitation />
      </RowGroup>
    );
  }
  return (
    <RowGroup title={t("account.title")}>
      <ListRow
        icon="account-circle-outline"
        label={authorName(profile, t)}
        hint={profile.email}
        trailing={<Icon name="pencil-outline" tone="muted" label={t("account.changeName")} />}
        onPress={() => navigation.navigate("DisplayName")}
      />
      <SyncRow />
      <ListRow
        icon="account-cancel-outline"
        label={t("account.blockedMembers")}
        onPress={() => navigation.navigate("BlockedMembers")}
      />
      <SignOutRow />
      <ListRow
        icon="delete-outline"
        label={t("deleteAccount.title")}
        isDestructive
        onPress={() => navigation.navigate("DeleteAccount")}
      />
    </RowGroup>
  );
}
