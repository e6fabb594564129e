import type { StaticScreenProps } from "@react-navigation/native";
import type { ContentSummary } from "@savana/core";
import type { ReactNode } from "react";
import { ErrorState } from "../../components/common/ErrorState";
import { PageHeader } from "../../components/common/PageHeader";
import { Screen } from "../../components/common/Screen";
import { SkeletonRows } from "../../components/common/SkeletonRows";
import { TalkPage } from "../../components/player/TalkPage";
import { useContentItem } from "../../hooks/library/useContentItem";
import { useServices } from "../../hooks/useServices";

/** `item` is what the opener knows already, so that the page draws without waiting. */
type PlayerParams = { itemId: string; item?: ContentSummary; atSec?: number };

export function PlayerScreen({ route: { params } }: StaticScreenProps<PlayerParams>): ReactNode {
  const { recentTalks } = useServices().playback;
  const { data, error, refetch } = useContentItem(params.itemId);
  const item = data ?? params.item ?? recentTalks.get(params.itemId);

  if (item) return <TalkPage key={item.id} item={item} />;
  return (
    <Screen>
      <PageHeader title="" />
      {error ? <ErrorState error={error} onRetry={refetch} /> : <SkeletonRows count={2} />}
    </Screen>
  );
}
