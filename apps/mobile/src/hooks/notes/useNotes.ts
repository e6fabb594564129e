import { type Note, sadhuMarkKey } from "@savana/core";
import { useMemo } from "react";
import { inTalkOrder, type Moment } from "../../services/notes/noteGroups";
import { useServices } from "../useServices";
import { useRecords } from "../useStored";

/** Every note but the deleted ones, which are kept only so that other phones learn of them. */
export function useNotes(): Note[] {
  const notes = useRecords(useServices().records.notes);
  return useMemo(() => notes.filter((note) => note.deletedAt === null), [notes]);
}

export function useSadhuMarks(): Moment[] {
  const marks = useRecords(useServices().records.sadhuMarks);
  return useMemo(
    () =>
      marks
        .filter((mark) => mark.isMarked)
        .map((mark) => ({ ...mark, id: sadhuMarkKey(mark), createdAt: mark.updatedAt })),
    [marks],
  );
}

/** A talk's notes and Sadhu marks, from its start to its end. */
export function useTalkMoments(itemId: string): Moment[] {
  const notes = useNotes();
  const marks = useSadhuMarks();
  return useMemo(
    () => [...notes, ...marks].filter((moment) => moment.itemId === itemId).sort(inTalkOrder),
    [notes, marks, itemId],
  );
}
