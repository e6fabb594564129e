import type { ContentSummary } from "@savana/core";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useIsAwaitingPull, useProfile } from "../../hooks/account/useProfile";
import { useTalkMoments } from "../../hooks/notes/useNotes";
import { useServices } from "../../hooks/useServices";
import { NotPulledYet } from "../account/NotPulledYet";
import { Button } from "../common/Button";
import { EmptyState } from "../common/EmptyState";
import { MomentRow } from "./MomentRow";
import { SignInForNotes } from "./SignInForNotes";
import { UnfinishedNote } from "./UnfinishedNote";

// The Player is one scrolling page that draws every row it is given.
const ROWS_AT_A_TIME = 25;

export function TalkNotes({ item }: { item: ContentSummary }): ReactNode {
  const { t } = useTranslation();
  const { playback } = useServices();
  const isAwaitingPull = useIsAwaitingPull();
  const moments = useTalkMoments(item.id);
  const [shownCount, setShownCount] = useState(ROWS_AT_A_TIME);

  if (!useProfile()) return <SignInForNotes />;
  return (
    <View className="pb-6 pt-1">
      <UnfinishedNote itemId={item.id} />
      {moments.length === 0 && isAwaitingPull && <NotPulledYet title={t("notes.notLoaded")} />}
      {moments.length === 0 && !isAwaitingPull && (
        <EmptyState scene="olaBook" title={t("notes.noneOnTalk")} message={t("notes.howToAdd")} />
      )}
      {moments.slice(0, shownCount).map((moment) => (
        <MomentRow
          key={moment.id}
          moment={moment}
          talk={item}
          onPlay={() => playback.player.play(item, moment.positionSec)}
        />
      ))}
      {moments.length > shownCount && (
        <Button
          variant="plain"
          size="small"
          label={t("notes.showMoreNotes")}
          onPress={() => setShownCount(shownCount + ROWS_AT_A_TIME)}
        />
      )}
    </View>
  );
}
