import type { ContentSummary } from "@savana/core";
import { z } from "zod";
import { Emitter } from "../../stores/emitter";
import type { StorageArea } from "../../stores/storage/storageArea";
import type { StoredCollection } from "../../stores/storage/storedCollection";
import type { NextTalk } from "./nextTalk";
import type { Player } from "./player";
import type { Repeat } from "./repeat";
import type { ReturnPoints } from "./returnPoints";
import type { SleepTimer } from "./sleepTimer";

interface Dependencies {
  nextTalk: NextTalk;
  ownerStorage: StorageArea;
  player: Player;
  repeat: Repeat;
  returnPoints: ReturnPoints;
  sleepTimer: SleepTimer;
}

/** Decides what happens when a talk ends: a repeat, the sleep timer's silence, or the next talk. */
export class Autoplay {
  /** "Keep playing", by series id. */
  readonly keepPlaying: StoredCollection<boolean>;
  /** Another talk has started by itself. */
  readonly followed = new Emitter<{ ended: ContentSummary; next: ContentSummary }>();

  constructor(private readonly deps: Dependencies) {
    this.keepPlaying = deps.ownerStorage.collection("keepPlaying", z.boolean());
    deps.player.ended.subscribe((item) => this.onEnded(item));
  }

  private onEnded(ended: ContentSummary): void {
    const { nextTalk, player, repeat, returnPoints, sleepTimer } = this.deps;
    if (!sleepTimer.isRunningOut && repeat.nextRound(ended.id)) return player.play(ended);
    if (sleepTimer.stopsAtEndOfTalk) {
      // The listener may yet go back from a jump to the end, and will want the timer then.
      if (!returnPoints.skipToEndOf(ended.id)) sleepTimer.finish();
      return;
    }

    const { item: next, source } = nextTalk.store.getState();
    const startsByItself = source === "upNext" || this.keepPlaying.get(ended.seriesId ?? "");
    if (!next || !startsByItself) return;
    player.play(next);
    this.followed.emit({ ended, next });
  }
}
