import {
  longestRun,
  type MilestoneProgress,
  milestonesDue,
  practiceSeconds,
  wholeMinutes,
} from "@savana/core";
import { z } from "zod";
import { createStore } from "zustand/vanilla";
import type { Unsubscribe } from "../../device/device";
import type { StoredValue } from "../../stores/storage/storedValue";
import type { Foundation } from "../foundation";
import type { Figures, Progress } from "./progress";

export function progressToMilestones({ runs, total, talksCompleted }: Figures): MilestoneProgress {
  return {
    streak: longestRun(runs),
    minutes: wholeMinutes(practiceSeconds(total)),
    talks: talksCompleted,
  };
}

/** Awards milestones by the server's own rule, so that guests and offline phones get them too. */
export class Awards {
  /** The codes of milestones reached on this phone whose popup is still to be seen. */
  readonly unseen: StoredValue<string[]>;
  readonly isHeldBack = createStore<boolean>(() => false);

  constructor(
    private readonly foundation: Foundation,
    private readonly progress: Progress,
  ) {
    this.unseen = foundation.ownerStorage.value("unseenMilestones", z.array(z.string()), []);
    const { listeningLogs, meditationSessions, playbackStates } = foundation.records;
    for (const { saved } of [listeningLogs, meditationSessions, playbackStates]) {
      saved.subscribe(() => {
        const codes = this.awardDue();
        if (codes.length > 0) this.unseen.set([...this.unseen.get(), ...codes]);
      });
    }
    // What a sync or a sign-in brings is awarded with no popup. It waits a moment, so that a save
    // on this phone has its turn first, and a change of owner is complete.
    progress.store.subscribe(() => queueMicrotask(() => this.awardDue()));
  }

  markSeen(code: string): void {
    this.unseen.set(this.unseen.get().filter((unseen) => unseen !== code));
  }

  /** Keeps the popup away until the returned function is called. */
  holdBack(): Unsubscribe {
    this.isHeldBack.setState(true);
    return () => this.isHeldBack.setState(false);
  }

  private awardDue(): string[] {
    const { clock, records } = this.foundation;
    const progress = progressToMilestones(this.progress.store.getState());
    const earnedCodes = records.milestones.all().map(({ code }) => code);
    const codes = milestonesDue(progress, earnedCodes).map(({ code }) => code);
    records.milestones.putMany(codes.map((code) => [code, { code, earnedAt: clock.stamp() }]));
    return codes;
  }
}
