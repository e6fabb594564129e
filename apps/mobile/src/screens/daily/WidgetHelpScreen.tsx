import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { PageHeader } from "../../components/common/PageHeader";
import { Screen } from "../../components/common/Screen";
import { Text } from "../../components/common/Text";
import { WidgetCard } from "../../components/daily/WidgetCard";
import { PlayerWidgetPicture, QuoteWidgetPicture } from "../../components/daily/WidgetPictures";
import { WidgetSteps } from "../../components/daily/WidgetSteps";

export function WidgetHelpScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen background="grouped">
      <PageHeader title={t("widgets.title")} />
      <ScrollView contentContainerClassName="gap-3 px-gutter pb-6 pt-2">
        <Text tone="muted">{t("widgets.introduction")}</Text>
        <WidgetCard name="QuoteWidget" picture={<QuoteWidgetPicture />} />
        <WidgetCard name="PlayerWidget" picture={<PlayerWidgetPicture />} />
        <WidgetSteps />
      </ScrollView>
    </Screen>
  );
}
