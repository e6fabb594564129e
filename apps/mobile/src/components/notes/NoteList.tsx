import type { Note } from "@savana/core";
import { type ReactElement, type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { usePlayNote } from "../../hooks/notes/usePlayNote";
import { useServices } from "../../hooks/useServices";
import type { NoteGroup } from "../../services/notes/noteGroups";
import { OfflineBanner } from "../common/OfflineBanner";
import { PagedList } from "../common/PagedList";
import { NoteGroupHeading } from "./NoteGroupHeading";
import { NoteRow } from "./NoteRow";
import { UnfinishedNote } from "./UnfinishedNote";

interface NoteListProps {
  groups: NoteGroup[] | undefined;
  empty: ReactElement;
}

function isHeading(row: NoteGroup | Note): row is NoteGroup {
  return "notes" in row;
}

/** Notes under their talks. They all come from the phone, and pulling down syncs it. */
export function NoteList({ groups, empty }: NoteListProps): ReactNode {
  const { t } = useTranslation();
  const { sync } = useServices();
  const { play, waitingNoteId } = usePlayNote();
  const rows = useMemo(() => groups?.flatMap((group) => [group, ...group.notes]), [groups]);

  return (
    <PagedList
      list={{
        items: rows,
        error: null,
        hasMore: false,
        loadMore: () => undefined,
        refresh: () => sync.now(),
      }}
      empty={empty}
      ListHeaderComponent={
        <>
          <OfflineBanner message={t("notes.offline")} />
          <UnfinishedNote />
        </>
      }
      getItemType={(row) => (isHeading(row) ? "heading" : "note")}
      keyExtractor={(row) => (isHeading(row) ? row.newest.itemId : row.id)}
      renderItem={({ item: row }) =>
        isHeading(row) ? (
          <NoteGroupHeading group={row} />
        ) : (
          <NoteRow note={row} isBusy={row.id === waitingNoteId} onPlay={() => play(row)} />
        )
      }
    />
  );
}
