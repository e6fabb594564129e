import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { AccountCard } from "../../components/account/AccountCard";
import { IconButton } from "../../components/common/IconButton";
import { Screen } from "../../components/common/Screen";
import { TabHeader } from "../../components/common/TabHeader";
import { ModerationEntry } from "../../components/moderation/ModerationEntry";
import { LinkTile } from "../../components/progress/LinkTile";
import { MilestonesCard } from "../../components/progress/MilestonesCard";
import { StreakCard } from "../../components/progress/StreakCard";
import { WeekCard } from "../../components/progress/WeekCard";

export function MeScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen background="grouped">
      <TabHeader title={t("progress.title")}>
        <IconButton
          icon="cog-outline"
          label={t("settings.title")}
          onPress={() => navigation.navigate("Settings")}
        />
      </TabHeader>
      <ScrollView contentContainerClassName="gap-3 px-gutter pb-5 pt-1">
        <ModerationEntry />
        <StreakCard />
        <WeekCard />
        <MilestonesCard />
        <View className="flex-row flex-wrap gap-3">
          <LinkTile
            icon="calendar-month-outline"
            label={t("myDays.title")}
            onPress={() => navigation.navigate("MyDays")}
          />
          <LinkTile
            icon="heart-outline"
            label={t("favourites.title")}
            onPress={() => navigation.navigate("Favourites")}
          />
          <LinkTile
            icon="note-text-outline"
            label={t("progress.myNotes")}
            onPress={() => navigation.navigate("MyNotes")}
          />
          <LinkTile
            icon="tray-arrow-down"
            label={t("progress.downloads")}
            onPress={() => navigation.navigate("Downloads")}
          />
        </View>
        <AccountCard />
      </ScrollView>
    </Screen>
  );
}
