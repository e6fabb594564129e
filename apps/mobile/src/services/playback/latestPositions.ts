import {
  type ContentSummary,
  formatClock,
  isNearEnd,
  type PlaybackState,
  positionReplySchema,
} from "@savana/core";
import type { i18n as I18n } from "i18next";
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
  /** Of the saved position that it resumed. Empty if there was none. */
  updatedAt: string;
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
    const reply = await api.get(`/sync/positions/${itemId}`, positionReplySchema).catch(() => null);
    const latest = reply?.playbackState;
    if (!latest || abortSignal.aborted) return;

    if (latest.updatedAt > (states.get(itemId)?.updatedAt ?? "")) states.applyPulled([latest]);
    else this.moveIfJustResumed(latest);
  }

  private onResumed(item: ContentSummary): void {
    const { player, states } = this.deps;
    const updatedAt = states.get(item.id)?.updatedAt ?? "";
    this.resume = { item, fromSec: player.positionOf(item), updatedAt, atMs: Date.now() };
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
    if (latest.updatedAt <= resume.updatedAt || !this.isAwayFromResume(latest)) return;
    if (isNearEnd(latest.positionSec, resume.item.durationSec ?? 0)) return;

    player.seek(resume.item, latest.positionSec);
    overlays.toast(i18n.t("player.movedTo", { time: formatClock(latest.positionSec) }));
  }
}
