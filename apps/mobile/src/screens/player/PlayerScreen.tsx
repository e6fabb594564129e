import {
  type NavigationProp,
  type StaticScreenProps,
  useNavigation,
} from "@react-navigation/native";
import { type ContentSummary, isAudioKind } from "@savana/core";
import { type ReactNode, useEffect } from "react";
import { ErrorState } from "../../components/common/ErrorState";
import { PageHeader } from "../../components/common/PageHeader";
import { Screen } from "../../components/common/Screen";
import { SkeletonRows } from "../../components/common/SkeletonRows";
import { NoLongerHere } from "../../components/listening/NoLongerHere";
import { TalkPage } from "../../components/player/TalkPage";
import { useContentItem } from "../../hooks/library/useContentItem";
import { useLinkedMoment } from "../../hooks/player/useLinkedMoment";
import { useCurrentTalk } from "../../hooks/player/usePlayer";
import { useServices } from "../../hooks/useServices";
import { hasStatus } from "../../services/api/apiError";

type PlayerParams = {
  itemId: string;
  /** What the opener knows already, so that the page draws without waiting. */
  item?: ContentSummary;
  /** A moment to show in place of the listener's own. */
  atSec?: number;
};

export function PlayerScreen({ route: { params } }: StaticScreenProps<PlayerParams>): ReactNode {
  const { itemId } = params;
  const navigation = useNavigation<NavigationProp<{ Player: PlayerParams }>>();
  const { autoplay, latestPositions, recentTalks } = useServices().playback;
  const { data, error, refetch } = useContentItem(itemId);
  const item = data ?? params.item ?? recentTalks.get(itemId);
  const isUnpublished = !data && hasStatus(error, 404);
  const isCurrent = useCurrentTalk()?.id === itemId;
  const isGone = (isUnpublished && !isCurrent) || (item && !isAudioKind(item.kind));

  useLinkedMoment(item, params);
  useEffect(() => void latestPositions.fetch(itemId), [itemId, latestPositions]);
  useEffect(
    () =>
      autoplay.followed.subscribe(({ ended, next }) => {
        if (ended.id === itemId) navigation.replaceParams({ itemId: next.id, item: next });
      }),
    [autoplay, itemId, navigation],
  );

  if (item && !isGone) return <TalkPage key={item.id} item={item} />;
  const notLoaded = error ? (
    <ErrorState error={error} onRetry={refetch} />
  ) : (
    <SkeletonRows count={2} />
  );
  return (
    <Screen>
      <PageHeader title="" />
      {isGone ? <NoLongerHere /> : notLoaded}
    </Screen>
  );
}
