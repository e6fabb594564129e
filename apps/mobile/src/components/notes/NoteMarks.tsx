import type { ContentSummary } from "@savana/core";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useTalkNotes } from "../../hooks/notes/useNotes";
import { markPercents } from "../../services/notes/noteGroups";

/** A dot above the seek bar for each note. They are too small to tap: the list below does that. */
export function NoteMarks({ item }: { item: ContentSummary }): ReactNode {
  const percents = markPercents(useTalkNotes(item.id), item.durationSec);
  return (
    <View aria-hidden className="pointer-events-none h-1.5">
      {percents.map((percent) => (
        <View
          key={percent}
          className="absolute -ml-[3px] h-1.5 w-1.5 rounded-full bg-done"
          style={{ left: `${percent}%` }}
        />
      ))}
    </View>
  );
}
