import type { Note } from "@savana/core";
import { useEffect, useMemo, useState } from "react";
import { groupByTalk, type Moment, type NoteGroup } from "../../services/notes/noteGroups";
import { useServices } from "../useServices";

/** The notes that match, or every note and mark for an empty query. Undefined until ready. */
export function useNoteGroups(
  notes: Note[],
  marks: Moment[],
  query: string,
): NoteGroup[] | undefined {
  const { search } = useServices().notes;
  const [canSearch, setCanSearch] = useState(false);
  useEffect(() => search.prepare(notes, () => setCanSearch(true)), [search, notes]);

  const isWaiting = query !== "" && !canSearch;
  return useMemo(() => {
    if (isWaiting) return undefined;
    return groupByTalk(query === "" ? [...notes, ...marks] : search.find(notes, query));
  }, [search, notes, marks, query, isWaiting]);
}
