import { FlashList } from "@shopify/flash-list";
import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ListRow } from "../../components/common/ListRow";
import { PageHeader } from "../../components/common/PageHeader";
import { Screen } from "../../components/common/Screen";
import { SectionHeading } from "../../components/common/SectionHeading";
import { Sheet } from "../../components/common/Sheet";
import { Text } from "../../components/common/Text";
import { type Credit, FONT_CREDITS, LIBRARY_CREDITS, noticeOf } from "../../constants/credits";

type Row = Credit | "fonts" | "libraries";

const ROWS: Row[] = ["fonts", ...FONT_CREDITS, "libraries", ...LIBRARY_CREDITS];

export function LicencesScreen(): ReactNode {
  const { t } = useTranslation();
  const [opened, setOpened] = useState<Credit | null>(null);

  function renderRow({ item }: { item: Row }): ReactElement {
    if (typeof item === "string") return <SectionHeading title={t(`licences.${item}`)} />;
    return (
      <View className="px-1">
        <ListRow label={item.name} hint={item.licence} onPress={() => setOpened(item)} />
      </View>
    );
  }

  return (
    <Screen>
      <PageHeader title={t("licences.title")} />
      <FlashList
        data={ROWS}
        renderItem={renderRow}
        getItemType={(row) => typeof row}
        ListHeaderComponent={
          <Text tone="muted" className="px-gutter pt-2">
            {t("licences.thanks")}
          </Text>
        }
      />
      {opened && (
        <Sheet title={opened.name} onClose={() => setOpened(null)}>
          <Text variant="secondary" className="px-gutter">
            {noticeOf(opened)}
          </Text>
        </Sheet>
      )}
    </Screen>
  );
}
