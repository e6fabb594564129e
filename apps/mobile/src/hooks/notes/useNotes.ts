import type { Note } from "@savana/core";
import { useMemo } from "react";
import { inTalkOrder } from "../../services/notes/noteGroups";
import { useServices } from "../useServices";
import { useRecords } from "../useStored";

/** Every note but the deleted ones, which are kept only so that other phones learn of them. */
export function useNotes(): Note[] {
  const notes = useRecords(useServices().records.notes);
  return useMemo(() => notes.filter((note) => note.deletedAt === null), [notes]);
}

export function useTalkNotes(itemId: string): Note[] {
  const notes = useNotes();
  return useMemo(
    () => notes.filter((note) => note.itemId === itemId).sort(inTalkOrder),
    [notes, itemId],
  );
}
