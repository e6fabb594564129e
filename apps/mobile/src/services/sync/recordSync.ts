import {
  emptyRecordLists,
  type PullReply,
  PUSH_BATCH_SIZE,
  RECORD_KINDS,
  type RecordKind,
  type RecordLists,
  type SyncRecords,
} from "@savana/core";
import { z } from "zod";
import { earlierAward, type RecordsByKind } from "../../stores/records";
import type { StoredValue } from "../../stores/storage/storedValue";
import type { SyncedRecords } from "../../stores/syncedRecords";
import { pullRecords, pushRecords } from "../api/syncApi";
import type { Foundation } from "../foundation";

type Visit = <Kind extends RecordKind>(
  records: SyncedRecords<SyncRecords[Kind]>,
  list: SyncRecords[Kind][],
  kind: Kind,
) => void;

/** Carries the five kinds of record to the server and back. Both stop if the owner changes. */
export class RecordSync {
  private readonly since: StoredValue<string | null>;

  constructor(private readonly foundation: Foundation) {
    this.since = foundation.ownerStorage.value("since", z.string().nullable(), null);
  }

  /**
   * A waiting place may replace one that another phone reached, which the player can offer a way
   * back to only if it has been pulled first. A pull that fails must not hold up the push.
   */
  async lookBeforePushing(accountId: string): Promise<void> {
    const hasWaitingPlace = this.foundation.records.playbackStates.marked("queued").length > 0;
    if (hasWaitingPlace) await this.pull(accountId).catch(() => undefined);
  }

  async push(accountId: string): Promise<void> {
    let room = 0;
    while (room === 0 && this.isOwner(accountId)) {
      const batch = emptyRecordLists();
      room = PUSH_BATCH_SIZE;
      this.forEachKind(batch, (records, list) => {
        list.push(...records.marked("queued").slice(0, room));
        room -= list.length;
      });
      if (room === PUSH_BATCH_SIZE) return;

      const { rejected } = await pushRecords(this.foundation.api, batch);
      if (!this.isOwner(accountId)) return;
      this.forEachKind(batch, (records, list, kind) => {
        const refusedKeys = rejected.filter((one) => one.kind === kind).map(({ id }) => id);
        records.settle(list, refusedKeys);
      });
    }
  }

  /** The cursor moves only once its page is saved, so a kill or a full phone skips nothing. */
  async pull(accountId: string): Promise<void> {
    const { api, ownerStorage } = this.foundation;
    let hasMore = this.isOwner(accountId);
    while (hasMore) {
      const page = await pullRecords(api, this.since.get());
      if (!this.isOwner(accountId)) return;
      this.takeIn(page);
      await ownerStorage.whenSaved();
      if (!this.isOwner(accountId)) return;
      this.since.set(page.since);
      hasMore = page.hasMore;
    }
  }

  private takeIn(page: PullReply): void {
    const { milestones } = this.foundation.records;
    milestones.putMany(
      page.milestones.map((award) => [award.code, earlierAward(milestones.get(award.code), award)]),
    );
    this.forEachKind(page, (records, list) => records.takeIn(list));
  }

  private isOwner(accountId: string): boolean {
    return this.foundation.owner.id.get() === accountId;
  }

  private forEachKind(lists: RecordLists, visit: Visit): void {
    const records: RecordsByKind = this.foundation.records;
    RECORD_KINDS.forEach(<Kind extends RecordKind>(kind: Kind) =>
      visit(records[kind], lists[kind], kind),
    );
  }
}
