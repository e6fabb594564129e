import { RECORD_KINDS } from "@savana/core";
import { useCallback, useSyncExternalStore } from "react";
import { useServices } from "../useServices";

interface Unsynced {
  waitingNotes: number;
  /** Places, listening, sittings and settings. */
  waitingOthers: number;
  refused: number;
}

export function useUnsynced(): Unsynced {
  const { account, records } = useServices();
  const { profileSync } = account.sync;
  const subscribe = useCallback(
    (check: () => void) => {
      const stores = [...RECORD_KINDS.map((kind) => records[kind].store), profileSync.unsent.store];
      const subscriptions = stores.map((store) => store.subscribe(check));
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
    [profileSync, records],
  );
  const count = (mark: "queued" | "refused"): number =>
    RECORD_KINDS.reduce((sum, kind) => sum + records[kind].marked(mark).length, 0);

  const waiting = useSyncExternalStore(subscribe, () => count("queued") + profileSync.unsentCount);
  const waitingNotes = useSyncExternalStore(subscribe, () => records.notes.marked("queued").length);
  const refused = useSyncExternalStore(subscribe, () => count("refused"));
  return { waitingNotes, waitingOthers: waiting - waitingNotes, refused };
}
