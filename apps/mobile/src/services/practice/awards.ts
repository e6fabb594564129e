import { milestoneProgress, milestonesDue, type Progress } from "@savana/core";
import { z } from "zod";
import { createStore } from "zustand/vanilla";
import type { Unsubscribe } from "../../device/device";
import type { Records } from "../../stores/records";
import type { ReadableStore } from "../../stores/slice";
import type { StorageArea } from "../../stores/storage/storageArea";
import type { StoredValue } from "../../stores/storage/storedCollection";
import type { Clock } from "../clock";

/** Awards milestones by the server's own rule, so that guests and offline phones get them too. */
export class Awards {
  /** The codes of milestones reached on this phone whose popup is still to be seen. */
  readonly unseen: StoredValue<string[]>;
  readonly isHeldBack = createStore<boolean>(() => false);

  constructor(
    private readonly records: Records,
    private readonly progress: ReadableStore<Progress>,
    ownerStorage: StorageArea,
    private readonly clock: Clock,
  ) {
    this.unseen = ownerStorage.value("unseenMilestones", z.array(z.string()), []);
    const { listeningLogs, meditationSessions, playbackStates } = records;
    for (const { saved, pulled } of [listeningLogs, meditationSessions, playbackStates]) {
      saved.subscribe(() => {
        const codes = this.awardDue();
        if (codes.length > 0) this.unseen.set([...this.unseen.get(), ...codes]);
      });
      // Practice on another phone is awarded with no popup.
      pulled.subscribe(() => this.awardDue());
    }
  }

  markSeen(code: string): void {
    this.unseen.set(this.unseen.get().filter((unseen) => unseen !== code));
  }

  /** Keeps the popup away until the returned function is called. */
  holdBack(): Unsubscribe {
    this.isHeldBack.setState(true);
    return () => this.isHeldBack.setState(false);
  }

  awardDue(): string[] {
    const { clock, records } = this;
    const progress = milestoneProgress(this.progress.getState());
    const earnedCodes = records.milestones.all().map(({ code }) => code);
    const codes = milestonesDue(progress, earnedCodes).map(({ code }) => code);
    records.milestones.putMany(codes.map((code) => [code, { code, earnedAt: clock.stamp() }]));
    return codes;
  }
}
