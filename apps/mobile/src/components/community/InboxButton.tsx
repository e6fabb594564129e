import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useHasUnread } from "../../hooks/inbox/useNewsCounts";
import { IconButton } from "../common/IconButton";

export function InboxButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasUnread = useHasUnread();
  return (
    <View>
      <IconButton
        icon="bell-outline"
        label={t(hasUnread ? "community.inboxWithNews" : "community.inbox")}
        onPress={() => navigation.navigate("Inbox")}
      />
      {hasUnread && (
        <View
          className="absolute right-2 top-2 h-3.5 w-3.5 rounded-full border-2 border-grouped bg-danger"
          style={{ pointerEvents: "none" }}
        />
      )}
    </View>
  );
}
