import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { useServices } from "../useServices";

interface Unsynced {
  waitingNotes: number;
  /** Every other kind of record, and settings. */
  waitingOthers: number;
  refused: number;
}

export function useUnsynced(): Unsynced {
  const { owner, records, sync } = useServices();
  return useStore(
    owner.storage.store,
    useShallow(() => {
      const waitingNotes = records.notes.withStatus("queued").length;
      const waiting = sync.countRecords("queued") + sync.profile.unsentCount;
      const refused = sync.countRecords("rejected");
      return { waitingNotes, waitingOthers: waiting - waitingNotes, refused };
    }),
  );
}
