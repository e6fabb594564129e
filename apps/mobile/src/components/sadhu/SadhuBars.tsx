import { type ContentSummary, formatClock, sadhuBars, sadhuCountsSchema } from "@savana/core";
import { useQuery } from "@tanstack/react-query";
import { memo, type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { usePosition } from "../../hooks/player/usePlayer";
import { useServices } from "../../hooks/useServices";

const LOWEST = 3;
const HIGHEST = 22;

const Bars = memo(function Bars({
  heights,
  heardCount,
}: {
  heights: number[];
  heardCount: number;
}): ReactNode {
  return heights.map((height, index) => (
    <View
      key={index}
      className={`flex-1 rounded-t-sm bg-progress ${index < heardCount ? "" : "opacity-40"}`}
      style={{ height: LOWEST + height * (HIGHEST - LOWEST) }}
    />
  ));
});

/** Shows where listeners said Sadhu. It stands above the seek bar, and is as wide as its track. */
export function SadhuBars({ item }: { item: ContentSummary }): ReactNode {
  const { t } = useTranslation();
  const { api } = useServices();
  const durationSec = item.durationSec ?? 0;
  const positionSec = usePosition(item);
  const { data } = useQuery({
    queryKey: ["sadhuCounts", item.id],
    queryFn: () => api.get(`/content/${item.id}/sadhu`, sadhuCountsSchema),
  });
  const heights = useMemo(() => (data ? sadhuBars(data, durationSec) : []), [data, durationSec]);

  if (heights.length === 0) return null;
  const barSec = durationSec / heights.length;
  return (
    <View
      accessible
      role="img"
      aria-label={t("sadhu.bars", { time: formatClock(Math.round(heights.indexOf(1) * barSec)) })}
      className="-mb-4 mt-2 flex-row items-end gap-0.5"
    >
      <Bars heights={heights} heardCount={Math.round(positionSec / barSec)} />
    </View>
  );
}
