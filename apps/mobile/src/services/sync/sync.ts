import { RECORD_KINDS, type RecordKind } from "@savana/core";
import { z } from "zod";
import { createStore } from "zustand/vanilla";
import type { Lifecycle } from "../../device/device";
import type { Owner } from "../../stores/owner";
import type { Records } from "../../stores/records";
import type { StoredValue } from "../../stores/storage/storedCollection";
import type { RecordStatus } from "../../stores/syncedRecords";
import type { Connection } from "../connection";
import type { Player } from "../playback/player";
import { isSounding } from "../playback/playerState";
import type { ProfileSync } from "./profileSync";
import type { RecordSync } from "./recordSync";
import { type Round, SyncSchedule } from "./syncSchedule";

const AFTER_A_WRITE_MS = 2000;
const WHILE_READING_MS = 30_000;
const WHILE_PLAYING_MS = 55_000;
const LONGEST_SIGN_OUT_WAIT_MS = 5000;

const SAVED_WHILE_PLAYING: RecordKind[] = [
  "playbackStates",
  "returnPoints",
  "listeningLogs",
  "meditationSessions",
];

const SEND_ONLY: Round = {};
const EVERYTHING: Round = { records: true, profile: true };

export type SyncStatus = "idle" | "syncing" | "failed";

interface Dependencies {
  connection: Connection;
  lifecycle: Lifecycle;
  owner: Owner;
  player: Player;
  profileSync: ProfileSync;
  records: Records;
  recordSync: RecordSync;
}

/** Decides when the signed-in account syncs. A guest's records wait, queued, for a sign-in. */
export class Sync {
  readonly status = createStore<SyncStatus>(() => "idle");
  readonly lastSyncedAtMs: StoredValue<number | null>;
  readonly hasPulledAll: StoredValue<boolean>;
  readonly profile: ProfileSync;
  private schedule: SyncSchedule | null = null;

  constructor(private readonly deps: Dependencies) {
    const { connection, lifecycle, owner, player, profileSync, records } = deps;
    this.lastSyncedAtMs = owner.storage.value("syncedAtMs", z.number().nullable(), null);
    this.hasPulledAll = deps.recordSync.hasPulledAll;
    this.profile = profileSync;

    for (const kind of RECORD_KINDS) records[kind].saved.subscribe(() => this.onSaved(kind));
    profileSync.unsent.store.subscribe(() => {
      if (profileSync.unsentCount > 0) this.schedule?.within(AFTER_A_WRITE_MS, SEND_ONLY);
    });
    player.store.subscribe(({ status }, before) => {
      if (isSounding(before.status) && !isSounding(status)) this.schedule?.now(SEND_ONLY);
    });
    lifecycle.onForegroundChange((isForeground) =>
      this.schedule?.now(isForeground ? EVERYTHING : SEND_ONLY),
    );
    connection.store.subscribe((now, before) => {
      // A server that answers a probe may still fail a sync, so only a new network ends a back-off.
      if (now.isConnected && !before.isConnected) this.schedule?.now(EVERYTHING);
      else if (now.isOnline && !before.isOnline) this.schedule?.within(0, EVERYTHING);
    });
  }

  /** Starts syncing for the present owner, unless that is the guest. */
  start(): void {
    const { connection, owner } = this.deps;
    this.status.setState("idle");
    this.profile.afterOwnerChange();
    if (owner.isGuest) return;
    this.schedule = new SyncSchedule({
      run: (round) => this.run(round),
      hasNetwork: () => connection.store.getState().isConnected,
      isServerUp: () => connection.isOnline,
    });
    this.schedule.now(EVERYTHING);
  }

  stop(): void {
    this.schedule?.stop();
    this.schedule = null;
  }

  /** Resolves when the round is over, however it went. `status` then tells. */
  async now(): Promise<void> {
    this.schedule?.now(EVERYTHING);
    await this.schedule?.whenIdle();
  }

  /** Gives what is waiting a few seconds to reach the server. */
  sendBeforeLeaving(): Promise<void> {
    this.schedule?.now(SEND_ONLY);
    return new Promise((resolve) => {
      setTimeout(resolve, LONGEST_SIGN_OUT_WAIT_MS);
      void Promise.resolve(this.schedule?.whenIdle()).then(resolve);
    });
  }

  countRecords(status: RecordStatus): number {
    const { records } = this.deps;
    return RECORD_KINDS.reduce((sum, kind) => sum + records[kind].withStatus(status).length, 0);
  }

  /** A talk saves every ten seconds, so its pushes come a minute apart with no timer needed. */
  private onSaved(kind: RecordKind): void {
    const { lifecycle, player } = this.deps;
    const isFromPlayer =
      SAVED_WHILE_PLAYING.includes(kind) && isSounding(player.store.getState().status);
    if (isFromPlayer) return this.schedule?.within(WHILE_PLAYING_MS, SEND_ONLY);
    if (!lifecycle.isForeground()) return this.schedule?.within(0, SEND_ONLY);
    if (kind === "readingPositions") return this.schedule?.within(WHILE_READING_MS, SEND_ONLY);
    this.schedule?.within(AFTER_A_WRITE_MS, { records: true });
  }

  private async run(round: Round): Promise<void> {
    const { owner, recordSync } = this.deps;
    const { abortSignal } = owner;
    const hasWaiting = this.countRecords("queued") + this.profile.unsentCount > 0;
    if (!round.records && !hasWaiting) return;

    this.status.setState("syncing");
    try {
      await recordSync.push(abortSignal);
      if (round.records) await recordSync.pull(abortSignal);
      if (round.profile || this.profile.unsentCount > 0) await this.profile.exchange();
    } catch (error) {
      if (!abortSignal.aborted) this.status.setState("failed");
      throw error;
    }
    if (abortSignal.aborted) return;
    this.lastSyncedAtMs.set(Date.now());
    this.status.setState("idle");
  }
}
