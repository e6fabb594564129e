import { useNavigation } from "@react-navigation/native";
import { type ContentKind, inLanguage, type SeriesSummary } from "@savana/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useCountLabel } from "../../hooks/library/useCountLabel";
import { useFacets } from "../../hooks/library/useFacets";
import { useUnheardIds } from "../../hooks/library/useUnheardIds";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useIsTextLarge } from "../../hooks/useIsTextLarge";
import { useLanguage } from "../../hooks/useLanguage";
import { ProgressBar } from "../common/ProgressBar";
import { Shelf } from "../common/Shelf";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";
import { Cover } from "./Cover";

const MOST_CARDS = 5;

interface SeriesShelfProps {
  speaker: string;
  kind: ContentKind;
}

function SeriesCard({
  series,
  speaker,
  kind,
}: SeriesShelfProps & { series: SeriesSummary }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const countLabel = useCountLabel();
  const width = useIsTextLarge() ? "w-[250px]" : "w-[140px]";
  const unheard = useUnheardIds({ seriesId: series.id, speaker, kind }, useIsOnline());
  const heard = series.count - (unheard.ids?.length ?? series.count);
  return (
    <Touchable
      onPress={() => navigation.navigate("Series", { seriesId: series.id })}
      className={width}
    >
      <Cover item={series} isLarge className="mb-1.5 h-24 rounded-control" />
      {heard > 0 && <ProgressBar fraction={heard / series.count} className="mb-1" />}
      <Text variant="secondary" strong numberOfLines={2}>
        {inLanguage(series, "title", language)}
      </Text>
      <Text variant="secondary" tone="muted">
        {heard > 0
          ? t("library.heardOf", { heard, total: series.count })
          : countLabel(kind, series.count)}
      </Text>
    </Touchable>
  );
}

/** A teacher's latest series. */
export function SeriesShelf({ speaker, kind }: SeriesShelfProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const allSeries = useFacets({ speaker, kind }).facets?.series ?? [];
  if (allSeries.length === 0) return null;
  return (
    <Shelf
      title={t("library.facets.series")}
      onSeeAll={() => navigation.navigate("Browse", { facet: "series", kind, speaker })}
    >
      {allSeries.slice(0, MOST_CARDS).map((series) => (
        <SeriesCard key={series.id} series={series} speaker={speaker} kind={kind} />
      ))}
    </Shelf>
  );
}
