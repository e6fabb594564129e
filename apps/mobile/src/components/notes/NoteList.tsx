import { type ReactElement, type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { usePlayNote } from "../../hooks/notes/usePlayNote";
import { useServices } from "../../hooks/useServices";
import type { Moment, NoteGroup } from "../../services/notes/noteGroups";
import { OfflineBanner } from "../common/OfflineBanner";
import { PagedList } from "../common/PagedList";
import { MomentRow } from "./MomentRow";
import { NoteGroupHeading } from "./NoteGroupHeading";
import { UnfinishedNote } from "./UnfinishedNote";

interface NoteListProps {
  groups: NoteGroup[] | undefined;
  empty: ReactElement;
}

function isHeading(row: NoteGroup | Moment): row is NoteGroup {
  return "notes" in row;
}

/** Notes under their talks. They all come from the phone, and pulling down syncs it. */
export function NoteList({ groups, empty }: NoteListProps): ReactNode {
  const { t } = useTranslation();
  const { sync } = useServices();
  const { play, waitingNoteId } = usePlayNote();
  const rows = useMemo(() => groups?.flatMap((group) => [group, ...group.moments]), [groups]);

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
          <MomentRow moment={row} isBusy={row.id === waitingNoteId} onPlay={() => play(row)} />
        )
      }
    />
  );
}
