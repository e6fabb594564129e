import { RECORD_KINDS, type RecordKind } from "@savana/core";
import { z } from "zod";
import { createStore } from "zustand/vanilla";
import type { StoredValue } from "../../stores/storage/storedValue";
import type { Foundation } from "../foundation";
import { isSounding, type Player } from "../playback/player";
import type { ProfileSync } from "./profileSync";
import { RecordSync } from "./recordSync";
import { type Round, SyncSchedule } from "./syncSchedule";

const AFTER_A_WRITE_MS = 2000;
const WHILE_READING_MS = 30_000;
const WHILE_PLAYING_MS = 55_000;
const LONGEST_SIGN_OUT_WAIT_MS = 5000;

const SEND_ONLY: Round = {};
const EVERYTHING: Round = { records: true, profile: true };

export type SyncStatus = "idle" | "syncing" | "failed";

/** Decides when the signed-in account syncs. A guest's records wait, queued, for a sign-in. */
export class Sync {
  readonly status = createStore<SyncStatus>(() => "idle");
  readonly lastSyncedAtMs: StoredValue<number | null>;
  private readonly recordSync: RecordSync;
  private schedule: SyncSchedule | null = null;

  constructor(
    private readonly foundation: Foundation,
    private readonly player: Player,
    readonly profileSync: ProfileSync,
  ) {
    const { connection, device, owner, ownerStorage, records } = foundation;
    this.lastSyncedAtMs = ownerStorage.value("syncedAtMs", z.number().nullable(), null);
    this.recordSync = new RecordSync(foundation);

    owner.leaving.subscribe(() => this.schedule?.stop());
    owner.opened.subscribe(() => this.onOwnerOpened());
    for (const kind of RECORD_KINDS) records[kind].saved.subscribe(() => this.onSaved(kind));
    profileSync.unsent.store.subscribe(() => {
      if (profileSync.unsentCount > 0) this.schedule?.within(AFTER_A_WRITE_MS, SEND_ONLY);
    });
    player.store.subscribe(({ status }, before) => {
      if (isSounding(before.status) && !isSounding(status)) this.schedule?.now(SEND_ONLY);
    });
    device.lifecycle.onForegroundChange((isForeground) =>
      this.schedule?.now(isForeground ? EVERYTHING : SEND_ONLY),
    );
    connection.store.subscribe((now, before) => {
      // A server that answers a probe may still fail a sync, so only a new network ends a back-off.
      if (now.isConnected && !before.isConnected) this.schedule?.now(EVERYTHING);
      else if (now.isOnline && !before.isOnline) this.schedule?.within(0, EVERYTHING);
    });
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

  private onOwnerOpened(): void {
    const { connection, owner } = this.foundation;
    const accountId = owner.id.get();
    this.status.setState("idle");
    this.schedule = owner.isGuest
      ? null
      : new SyncSchedule({
          run: (round) => this.run(accountId, round),
          hasNetwork: () => connection.store.getState().isConnected,
          isServerUp: () => connection.isOnline,
        });
    this.schedule?.now(EVERYTHING);
  }

  /** A talk saves every ten seconds, so its pushes come a minute apart with no timer needed. */
  private onSaved(kind: RecordKind): void {
    const isFromPlayer = kind !== "notes" && isSounding(this.player.store.getState().status);
    if (isFromPlayer) return this.schedule?.within(WHILE_PLAYING_MS, SEND_ONLY);
    if (!this.foundation.device.lifecycle.isForeground()) {
      return this.schedule?.within(0, SEND_ONLY);
    }
    if (kind === "readingPositions") return this.schedule?.within(WHILE_READING_MS, SEND_ONLY);
    this.schedule?.within(AFTER_A_WRITE_MS, { records: true });
  }

  private async run(accountId: string, round: Round): Promise<void> {
    const { owner, ownerStorage } = this.foundation;
    const isOwner = (): boolean => owner.id.get() === accountId;
    await ownerStorage.whenWhole();
    if (!isOwner() || !(round.records || this.hasWaiting())) return;

    this.status.setState("syncing");
    try {
      if (round.profile) await this.recordSync.lookBeforePushing(accountId);
      await this.recordSync.push(accountId);
      if (round.records) await this.recordSync.pull(accountId);
      if (round.profile || this.profileSync.unsentCount > 0) await this.profileSync.exchange();
    } catch (error) {
      if (isOwner()) this.status.setState("failed");
      throw error;
    }
    if (!isOwner()) return;
    this.lastSyncedAtMs.set(Date.now());
    this.status.setState("idle");
  }

  private hasWaiting(): boolean {
    const { records } = this.foundation;
    const hasQueued = RECORD_KINDS.some((kind) => records[kind].marked("queued").length > 0);
    return hasQueued || this.profileSync.unsentCount > 0;
  }
}
