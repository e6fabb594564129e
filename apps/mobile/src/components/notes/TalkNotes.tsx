import type { ContentSummary } from "@savana/core";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useProfile } from "../../hooks/account/useProfile";
import { useTalkNotes } from "../../hooks/notes/useNotes";
import { useServices } from "../../hooks/useServices";
import { useStoredValue } from "../../hooks/useStored";
import { Button } from "../common/Button";
import { EmptyState } from "../common/EmptyState";
import { NoteRow } from "./NoteRow";
import { NotesNotLoaded } from "./NotesNotLoaded";
import { SignInForNotes } from "./SignInForNotes";
import { UnfinishedNote } from "./UnfinishedNote";

// The Player is one scrolling page that draws every row it is given.
const ROWS_AT_A_TIME = 25;

export function TalkNotes({ item }: { item: ContentSummary }): ReactNode {
  const { t } = useTranslation();
  const { playback, sync } = useServices();
  const hasPulledAll = useStoredValue(sync.hasPulledAll);
  const notes = useTalkNotes(item.id);
  const [shownCount, setShownCount] = useState(ROWS_AT_A_TIME);

  if (!useProfile()) return <SignInForNotes />;
  return (
    <View className="pb-6 pt-1">
      <UnfinishedNote itemId={item.id} />
      {notes.length === 0 && !hasPulledAll && <NotesNotLoaded />}
      {notes.length === 0 && hasPulledAll && (
        <EmptyState scene="olaBook" title={t("notes.noneOnTalk")} message={t("notes.howToAdd")} />
      )}
      {notes.slice(0, shownCount).map((note) => (
        <NoteRow
          key={note.id}
          note={note}
          talk={item}
          onPlay={() => playback.player.play(item, note.positionSec)}
        />
      ))}
      {notes.length > shownCount && (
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
