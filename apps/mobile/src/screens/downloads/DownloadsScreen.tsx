import { type ContentSummary, inLanguage } from "@savana/core";
import { FlashList } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../components/common/Button";
import { EmptyState } from "../../components/common/EmptyState";
import { PageHeader } from "../../components/common/PageHeader";
import { Screen } from "../../components/common/Screen";
import { Subheading } from "../../components/common/SectionHeading";
import { DownloadOutlook } from "../../components/downloads/DownloadOutlook";
import { DownloadRow } from "../../components/downloads/DownloadRow";
import { StorageCard } from "../../components/downloads/StorageCard";
import { useDeleteDownloads } from "../../hooks/downloads/useDownloadActions";
import { useDownloads } from "../../hooks/downloads/useDownloads";
import { useOpenLibrary } from "../../hooks/library/useOpenLibrary";
import { useTalkCheck } from "../../hooks/listening/useTalkCheck";
import { useLanguage } from "../../hooks/useLanguage";
import { type DownloadGroup, groupDownloads } from "../../services/downloads/downloadGroups";

/** A part downloaded by release 1.0.0 has no series name, until the check brings it. */
function SeriesHeading({ part }: { part: ContentSummary }): ReactNode {
  const { t } = useTranslation();
  useTalkCheck(part.id);
  return <Subheading title={inLanguage(part, "seriesTitle", useLanguage()) || t("series.title")} />;
}

function GroupHeading({ group: { key, items } }: { group: DownloadGroup }): ReactNode {
  const { t } = useTranslation();
  if (key === "unfinished" || key === "other")
    return <Subheading title={t(`downloads.groups.${key}`)} />;
  return items[0] && <SeriesHeading part={items[0]} />;
}

export function DownloadsScreen(): ReactNode {
  const { t } = useTranslation();
  const openLibrary = useOpenLibrary();
  const deleteDownloads = useDeleteDownloads();
  const groups = groupDownloads(useDownloads((state) => state));
  const rows = groups.flatMap((group) => group.items.map((item) => ({ group, item })));
  const hasHeadings = groups.some(({ key }) => key !== "other");

  const deleteAll = (
    <Button
      variant="plain"
      size="small"
      label={t("downloads.deleteAll")}
      className="my-4 self-center"
      onPress={() =>
        deleteDownloads(
          rows.map(({ item }) => item),
          t("downloads.deleteAllQuestion"),
        )
      }
    />
  );

  return (
    <Screen>
      <PageHeader title={t("downloads.title")} />
      <FlashList
        data={rows}
        keyExtractor={({ item }) => item.id}
        renderItem={({ item: { group, item } }) => (
          <View>
            {hasHeadings && item === group.items[0] && <GroupHeading group={group} />}
            <DownloadRow item={item} />
          </View>
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          rows.length > 0 ? (
            <>
              <StorageCard />
              <DownloadOutlook className="mx-gutter mb-2" />
            </>
          ) : null
        }
        ListFooterComponent={rows.length > 0 ? deleteAll : null}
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
