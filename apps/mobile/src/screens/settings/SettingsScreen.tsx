import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { AboutSettings } from "../../components/about/AboutSettings";
import { AccountSettings } from "../../components/account/AccountSettings";
import { PageHeader } from "../../components/common/PageHeader";
import { RowGroup } from "../../components/common/RowGroup";
import { Screen } from "../../components/common/Screen";
import { DailySettings } from "../../components/daily/DailySettings";
import { DownloadSettings } from "../../components/downloads/DownloadSettings";
import { ListeningSettings } from "../../components/player/ListeningSettings";
import { LanguageChoices } from "../../components/settings/LanguageChoices";
import { NewsSettings } from "../../components/settings/NewsSettings";
import { ThemeSettings } from "../../components/settings/ThemeSettings";

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen background="grouped">
      <PageHeader title={t("settings.title")} />
      <ScrollView contentContainerClassName="gap-5 px-gutter pb-6 pt-2">
        <RowGroup title={t("settings.language")}>
          <LanguageChoices className="px-4 py-3" />
        </RowGroup>
        <ThemeSettings />
        <ListeningSettings />
        <DownloadSettings />
        <DailySettings />
        <NewsSettings />
        <AccountSettings />
        <AboutSettings />
      </ScrollView>
    </Screen>
  );
}
