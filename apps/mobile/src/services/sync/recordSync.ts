import {
  emptyRecordLists,
  type PlaybackState,
  playbackStateSchema,
  type PullReply,
  PUSH_BATCH_SIZE,
  RECORD_KINDS,
  type RecordKind,
  type RecordLists,
  type SyncRecords,
} from "@savana/core";
import { z } from "zod";
import type { Owner } from "../../stores/owner";
import { earlierAward, type Records, type RecordsByKind } from "../../stores/records";
import type { StoredCollection, StoredValue } from "../../stores/storage/storedCollection";
import type { SyncedRecords } from "../../stores/syncedRecords";
import type { ApiClient } from "../api/apiClient";
import { requireSameOwner } from "../api/apiError";
import { pullRecords, pushRecords } from "../api/syncApi";

type Visitor = <Kind extends RecordKind>(
  records: SyncedRecords<Kind>,
  list: SyncRecords[Kind][],
) => void;

/** Carries records to the server and back. Both directions fail if the owner changes meanwhile. */
export class RecordSync {
  /** False until a pull has reached its last page. Before that, an empty list proves nothing. */
  readonly hasPulledAll: StoredValue<boolean>;
  private readonly since: StoredValue<string>;
  private readonly pulledPositions: StoredCollection<PlaybackState>;

  constructor(
    private readonly api: ApiClient,
    private readonly owner: Owner,
    private readonly records: Records,
  ) {
    // How far one account has pulled says nothing of the account that its data moves into.
    const neverMoved = { merge: <Value>(own: Value | undefined) => own };
    this.since = owner.storage.value("since", z.string(), "0", neverMoved);
    this.hasPulledAll = owner.storage.value("hasPulledAll", z.boolean(), false, neverMoved);
    this.pulledPositions = owner.storage.collection("pulledPositions", playbackStateSchema);
  }

  async push(abortSignal: AbortSignal): Promise<void> {
    requireSameOwner(abortSignal);
    const batch = emptyRecordLists();
    let count = 0;
    this.forEachKind(batch, (records, list) => {
      list.push(...records.withStatus("queued").slice(0, PUSH_BATCH_SIZE - count));
      count += list.length;
    });
    if (count === 0) return;

    const { rejected } = await pushRecords(this.api, batch);
    requireSameOwner(abortSignal);
    this.forEachKind(batch, (records, list) => {
      const rejectedKeys = rejected.filter(({ kind }) => kind === records.kind).map(({ id }) => id);
      records.markPushed(list, rejectedKeys);
    });
    if (count === PUSH_BATCH_SIZE) await this.push(abortSignal);
  }

  /** After a restore of the server, this also sends every record again. */
  async pull(abortSignal: AbortSignal): Promise<void> {
    const page = await pullRecords(this.api, this.since.get());
    requireSameOwner(abortSignal);
    if (page.wasRestored) for (const kind of RECORD_KINDS) this.records[kind].queueAll();
    this.apply(page);

    // The cursor moves only once its page is saved, so a kill or a full phone skips nothing.
    await this.owner.storage.whenSaved();
    requireSameOwner(abortSignal);
    if (!page.hasMore) this.finishPull();
    this.since.set(page.since);
    if (page.hasMore) await this.pull(abortSignal);
    if (page.wasRestored) await this.push(abortSignal);
  }

  private finishPull(): void {
    this.pulledPositions.remove(this.pulledPositions.all().map(({ itemId }) => itemId));
    this.hasPulledAll.set(true);
  }

  /** Pages come oldest first. Positions wait for the last, or Continue listening would show old talks. */
  private positionsToApply({ playbackStates, hasMore }: PullReply): PlaybackState[] {
    if (!hasMore) return [...this.pulledPositions.all(), ...playbackStates];
    this.pulledPositions.putMany(playbackStates.map((state) => [state.itemId, state]));
    return [];
  }

  private apply(page: PullReply): void {
    const { milestones } = this.records;
    milestones.putMany(
      page.milestones.map((award) => [award.code, earlierAward(milestones.get(award.code), award)]),
    );
    const lists = { ...page, playbackStates: this.positionsToApply(page) };
    this.forEachKind(lists, (records, list) => records.applyPulled(list));
  }

  private forEachKind(lists: RecordLists, visit: Visitor): void {
    const records: RecordsByKind = this.records;
    RECORD_KINDS.forEach(<Kind extends RecordKind>(kind: Kind) =>
      visit<Kind>(records[kind], lists[kind]),
    );
  }
}
