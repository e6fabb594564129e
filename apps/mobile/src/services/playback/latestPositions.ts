import {
  type ContentSummary,
  formatClock,
  isUnderWay,
  type PlaybackState,
  positionReplySchema,
} from "@savana/core";
import type { i18n as I18n } from "i18next";
import { Emitter } from "../../stores/emitter";
import type { Overlays } from "../../stores/overlays";
import type { Owner } from "../../stores/owner";
import type { SyncedRecords } from "../../stores/syncedRecords";
import type { ApiClient } from "../api/apiClient";
import type { Player } from "./player";

/** For this long after Play, another phone's newer position still moves the audio. */
const FIRST_SECONDS = 20;

interface Resume {
  item: ContentSummary;
  fromSec: number;
  /** The stamp of the position that it resumed. */
  savedAt: string;
  atMs: number;
}

interface Dependencies {
  api: ApiClient;
  i18n: I18n;
  overlays: Overlays;
  owner: Owner;
  player: Player;
  states: SyncedRecords<"playbackStates">;
}

/** Asks the server where the listener's other phones left a talk. The sound never waits for it. */
export class LatestPositions {
  /** Another phone has listened since the last pull, so its return points are worth pulling too. */
  readonly foundNewer = new Emitter();
  private resume: Resume | null = null;

  constructor(private readonly deps: Dependencies) {
    deps.player.resumed.subscribe((item) => this.onResumed(item));
    deps.states.pulled.subscribe((state) => this.moveIfJustResumed(state));
    // A seek is the listener's own choice, and no reply may undo it.
    deps.states.saved.subscribe((state) => {
      if (this.isAwayFromResume(state)) this.resume = null;
    });
  }

  /** A request that fails is left to the next sync. */
  async fetch(itemId: string): Promise<void> {
    const { api, owner, states } = this.deps;
    if (owner.isGuest) return;
    const { abortSignal } = owner;
    const knownAt = this.savedAt(itemId);
    const reply = await api.get(`/sync/positions/${itemId}`, positionReplySchema).catch(() => null);
    const latest = reply?.playbackState;
    if (!latest || latest.updatedAt <= knownAt || abortSignal.aborted) return;

    // A talk that is playing may have saved a position of its own while the reply was on its way.
    if (latest.updatedAt > this.savedAt(itemId)) states.applyPulled([latest]);
    else this.moveIfJustResumed(latest);
    this.foundNewer.emit();
  }

  /** Empty if the talk has no position. */
  private savedAt(itemId: string): string {
    return this.deps.states.get(itemId)?.updatedAt ?? "";
  }

  private onResumed(item: ContentSummary): void {
    const fromSec = this.deps.player.positionOf(item);
    this.resume = { item, fromSec, savedAt: this.savedAt(item.id), atMs: Date.now() };
    void this.fetch(item.id);
  }

  private isAwayFromResume({ itemId, positionSec }: PlaybackState): boolean {
    const { resume } = this;
    return resume?.item.id === itemId && Math.abs(positionSec - resume.fromSec) > FIRST_SECONDS;
  }

  private moveIfJustResumed(latest: PlaybackState): void {
    const { i18n, overlays, player } = this.deps;
    const { resume } = this;
    if (!resume || Date.now() - resume.atMs > FIRST_SECONDS * 1000) return;
    if (latest.updatedAt <= resume.savedAt || !this.isAwayFromResume(latest)) return;
    if (!isUnderWay(latest.positionSec, resume.item.durationSec ?? 0)) return;

    player.seek(resume.item, latest.positionSec);
    overlays.toast(i18n.t("player.movedTo", { time: formatClock(latest.positionSec) }));
  }
}
