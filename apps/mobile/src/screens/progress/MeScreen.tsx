import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "../../components/common/IconButton";
import { Screen } from "../../components/common/Screen";
import { TabHeader } from "../../components/common/TabHeader";

export function MeScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen background="grouped">
      <TabHeader title={t("tabs.Me")}>
        <IconButton
          icon="cog-outline"
          label={t("settings.title")}
          onPress={() => navigation.navigate("Settings")}
        />
      </TabHeader>
    </Screen>
  );
}
