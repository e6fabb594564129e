import { FlashList } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { EmptyState } from "../../components/common/EmptyState";
import { PageHeader } from "../../components/common/PageHeader";
import { Screen } from "../../components/common/Screen";
import { DownloadRow } from "../../components/downloads/DownloadRow";
import { StorageCard } from "../../components/downloads/StorageCard";
import { useDownloads } from "../../hooks/downloads/useDownloads";
import { useOpenLibrary } from "../../hooks/library/useOpenLibrary";
import { allDownloads } from "../../services/downloads/downloadsState";

export function DownloadsScreen(): ReactNode {
  const { t } = useTranslation();
  const openLibrary = useOpenLibrary();
  const items = useDownloads(allDownloads);
  return (
    <Screen>
      <PageHeader title={t("downloads.title")} />
      <FlashList
        data={items}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => <DownloadRow item={item} />}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={items.length > 0 ? <StorageCard /> : null}
        ListFooterComponent={<View className="h-4" />}
        ListEmptyComponent={
          <EmptyState
            scene="bodhi"
            title={t("downloads.empty")}
            message={t("downloads.emptyHint")}
            action={{ label: t("downloads.browse"), onPress: () => openLibrary("talk") }}
          />
        }
      />
    </Screen>
  );
}
