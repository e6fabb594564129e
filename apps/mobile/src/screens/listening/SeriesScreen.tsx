import type { StaticScreenProps } from "@react-navigation/native";
import { numberInSeries } from "@savana/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { OfflineBanner } from "../../components/common/OfflineBanner";
import { PagedList } from "../../components/common/PagedList";
import { PageHeader } from "../../components/common/PageHeader";
import { Screen } from "../../components/common/Screen";
import { ItemRow } from "../../components/library/ItemRow";
import { NoLongerHere } from "../../components/listening/NoLongerHere";
import { SeriesHeader } from "../../components/listening/SeriesHeader";
import { useAvailableItems } from "../../hooks/downloads/useDownloads";
import { useSeries } from "../../hooks/listening/useSeries";
import { hasStatus } from "../../services/api/apiError";

export function SeriesScreen({ route }: StaticScreenProps<{ seriesId: string }>): ReactNode {
  const { t } = useTranslation();
  const { data: series, error, refetch } = useSeries(route.params.seriesId);
  const isGone = hasStatus(error, 404);
  const available = useAvailableItems(series?.items);
  const items = isGone ? [] : series && available;

  return (
    <Screen>
      <PageHeader title={t("series.title")} />
      {series && <OfflineBanner message={t("listening.offline")} />}
      <PagedList
        list={{ items, error, refresh: refetch, hasMore: false, loadMore: () => undefined }}
        ListHeaderComponent={series && !isGone ? <SeriesHeader series={series} /> : null}
        empty={<NoLongerHere />}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => <ItemRow item={item} number={numberInSeries(series, item.id)} />}
      />
    </Screen>
  );
}
