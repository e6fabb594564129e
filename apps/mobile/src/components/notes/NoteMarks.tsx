import type { ContentSummary } from "@savana/core";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useTalkMoments } from "../../hooks/notes/useNotes";
import { markPercents } from "../../services/notes/noteGroups";

/** A dot for each note. Whatever holds them must be as wide as the seek bar's track. */
export function NoteMarks({ item }: { item: ContentSummary }): ReactNode {
  return markPercents(useTalkMoments(item.id), item.durationSec).map((percent) => (
    <View
      key={percent}
      className="absolute -ml-[3px] h-1.5 w-1.5 rounded-full bg-done"
      style={{ left: `${percent}%` }}
    />
  ));
}
