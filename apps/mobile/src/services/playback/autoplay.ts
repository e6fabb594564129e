import { type ContentSummary, partAfter, type Series } from "@savana/core";
import { z } from "zod";
import { Emitter } from "../../stores/emitter";
import type { StorageArea } from "../../stores/storage/storageArea";
import type { StoredCollection } from "../../stores/storage/storedCollection";
import type { Connection } from "../connection";
import type { Downloads } from "../downloads/downloads";
import { downloadedParts } from "../downloads/downloadsState";
import type { Player } from "./player";
import type { Repeat } from "./repeat";
import type { ReturnPoints } from "./returnPoints";
import type { SleepTimer } from "./sleepTimer";
import type { UpNext } from "./upNext";

interface Dependencies {
  connection: Connection;
  downloads: Downloads;
  loadSeries(seriesId: string): Promise<Series | undefined>;
  ownerStorage: StorageArea;
  player: Player;
  repeat: Repeat;
  returnPoints: ReturnPoints;
  sleepTimer: SleepTimer;
  upNext: UpNext;
}

/** Decides what follows a talk: a repeat, the sleep timer's silence, Up next, or its series. */
export class Autoplay {
  /** "Keep playing", by series id. */
  readonly keepPlaying: StoredCollection<boolean>;
  /** Another talk has started by itself. */
  readonly followed = new Emitter<{ ended: ContentSummary; next: ContentSummary }>();
  private series: Series | undefined;

  constructor(private readonly deps: Dependencies) {
    this.keepPlaying = deps.ownerStorage.collection("keepPlaying", z.boolean());
    this.keepPlaying.store.subscribe(() => void this.preloadSeries());
    deps.connection.cameOnline.subscribe(() => void this.preloadSeries());
    deps.player.started.subscribe(() => void this.preloadSeries());
    deps.player.ended.subscribe((item) => this.onEnded(item));
  }

  /** A locked phone may suspend the app once it is silent, so the next part must be known before. */
  private async preloadSeries(): Promise<void> {
    const seriesId = this.deps.player.state.item?.seriesId;
    if (!seriesId || !this.keepPlaying.get(seriesId)) return;
    const series = await this.deps.loadSeries(seriesId);
    if (this.deps.player.state.item?.seriesId === seriesId) this.series = series;
  }

  private onEnded(ended: ContentSummary): void {
    const { player, repeat, returnPoints, sleepTimer } = this.deps;
    if (!sleepTimer.isRunningOut && repeat.nextRound(ended.id)) return player.play(ended);
    if (sleepTimer.stopsAtEndOfTalk) {
      // The listener may yet go back from a jump to the end, and will want the timer then.
      if (!returnPoints.skipToEndOf(ended.id)) sleepTimer.finish();
      return;
    }

    // A queued talk must not break the silence after a meditation.
    const queued = ended.kind === "meditation" ? undefined : this.nextQueued();
    const next = queued ?? this.nextPart(ended);
    if (!next) return;
    player.play(next);
    this.followed.emit({ ended, next });
  }

  private nextQueued(): ContentSummary | undefined {
    const { connection, downloads, upNext } = this.deps;
    return upNext.items().find(({ id }) => connection.isOnline || downloads.isDownloaded(id));
  }

  private nextPart({ id, seriesId }: ContentSummary): ContentSummary | undefined {
    const { connection, downloads } = this.deps;
    if (!seriesId || !this.keepPlaying.get(seriesId)) return undefined;
    const streamable = connection.isOnline ? this.series?.items : undefined;
    return partAfter(streamable ?? downloadedParts(downloads.state, seriesId), id);
  }
}
