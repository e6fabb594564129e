import type { StaticScreenProps } from "@react-navigation/native";
import { hasOneTeacher, inLanguage } from "@savana/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { OfflineBanner } from "../../components/common/OfflineBanner";
import { PagedList } from "../../components/common/PagedList";
import { PageHeader } from "../../components/common/PageHeader";
import { Screen } from "../../components/common/Screen";
import { ItemRow } from "../../components/library/ItemRow";
import { NoLongerHere } from "../../components/listening/NoLongerHere";
import { SeriesHeader } from "../../components/listening/SeriesHeader";
import { useAvailableItems, useDownloads } from "../../hooks/downloads/useDownloads";
import { useSeries } from "../../hooks/listening/useSeries";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useLanguage } from "../../hooks/useLanguage";
import { wholeList } from "../../hooks/usePagedQuery";
import { hasStatus } from "../../services/api/apiError";
import { downloadedParts } from "../../services/downloads/downloadsState";

export function SeriesScreen({ route }: StaticScreenProps<{ seriesId: string }>): ReactNode {
  const { t } = useTranslation();
  const { seriesId } = route.params;
  const language = useLanguage();
  const isOnline = useIsOnline();
  const { data: series, error, refetch } = useSeries(seriesId);
  const isGone = hasStatus(error, 404);
  const available = useAvailableItems(series?.items);
  // Offline, a series that was never opened can still list its downloaded parts.
  const downloaded = useDownloads((state) => downloadedParts(state, seriesId));
  const parts = isOnline || downloaded.length === 0 ? series && available : downloaded;
  const titleFromPart = !series && parts?.[0] && inLanguage(parts[0], "seriesTitle", language);
  const byline = series && hasOneTeacher(series.items) ? null : "teacher";

  return (
    <Screen>
      <PageHeader title={titleFromPart || t("series.title")} />
      {parts && <OfflineBanner message={t("listening.offline")} />}
      <PagedList
        list={wholeList(isGone ? [] : parts, refetch, error)}
        ListHeaderComponent={series && !isGone ? <SeriesHeader series={series} /> : null}
        empty={<NoLongerHere />}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => <ItemRow item={item} byline={byline} isNumbered />}
      />
    </Screen>
  );
}
