import { type ContentSummary, formatClock, type Note } from "@savana/core";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useDeleteNote } from "../../hooks/notes/useDeleteNote";
import { useIsTextLarge } from "../../hooks/useIsTextLarge";
import { Button } from "../common/Button";
import { Icon } from "../common/Icon";
import { IconButton } from "../common/IconButton";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";
import { NoteMenu } from "./NoteMenu";
import { SwipeToDelete } from "./SwipeToDelete";
import { TimePill } from "./TimePill";

const LONG_NOTE_LENGTH = 320;
const FOLDED_LINES = 5;

interface NoteRowProps {
  note: Note;
  /** The note's talk, where the screen has it already. */
  talk?: ContentSummary;
  isBusy?: boolean;
  onPlay(): void;
}

export function NoteRow({ note, talk, isBusy, onPlay }: NoteRowProps): ReactNode {
  const { t } = useTranslation();
  const deleteNote = useDeleteNote();
  const isTextLarge = useIsTextLarge();
  // These two name their note, because a list may hand this row another one.
  const [menuNote, setMenuNote] = useState<Note>();
  const [unfoldedId, setUnfoldedId] = useState<string>();
  const [isMoving, setIsMoving] = useState(false);
  const isLong = note.text.length > LONG_NOTE_LENGTH;
  const isFolded = isLong && unfoldedId !== note.id;
  const time = formatClock(note.positionSec);

  return (
    <SwipeToDelete onSwipe={() => void deleteNote(note)} onMovingChange={setIsMoving}>
      <View className={`py-1 ${note.isConflictCopy ? "bg-faint" : "bg-surface"}`}>
        <View className="flex-row items-start pr-2">
          <Touchable
            aria-label={t("notes.playFrom", { time, text: note.text })}
            aria-busy={isBusy}
            // Letting go of a swipe is not a tap.
            onPress={() => !isMoving && onPlay()}
            className={`min-h-target flex-1 items-start gap-x-3 pl-gutter pt-2.5 ${isTextLarge ? "" : "flex-row"}`}
          >
            <TimePill positionSec={note.positionSec} isBusy={isBusy} />
            <Text
              numberOfLines={isFolded ? FOLDED_LINES : undefined}
              className="min-w-0 max-w-full shrink pt-0.5"
            >
              {note.text}
            </Text>
          </Touchable>
          <IconButton
            icon="dots-horizontal"
            tone="muted"
            iconSize={22}
            label={t("notes.options", { time })}
            onPress={() => setMenuNote(note)}
          />
        </View>
        {note.isConflictCopy && (
          <View className="mx-gutter mb-1 mt-2 flex-row items-center gap-2">
            <Icon name="content-duplicate" tone="accentText" size={18} />
            <Text variant="caption" tone="accentText" className="flex-1">
              {t("notes.conflictCopy")}
            </Text>
          </View>
        )}
        {isLong && (
          <Button
            variant="plain"
            size="small"
            icon={isFolded ? "chevron-down" : "chevron-up"}
            label={t(isFolded ? "notes.unfold" : "notes.fold")}
            onPress={() => setUnfoldedId(isFolded ? note.id : undefined)}
          />
        )}
      </View>
      {menuNote && <NoteMenu note={menuNote} talk={talk} onClose={() => setMenuNote(undefined)} />}
    </SwipeToDelete>
  );
}
