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
import type { Owner } from "../../stores/owner";
import { earlierAward, type Records, type RecordsByKind } from "../../stores/records";
import type { StoredValue } from "../../stores/storage/storedCollection";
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
  private readonly since: StoredValue<string | null>;

  constructor(
    private readonly api: ApiClient,
    private readonly owner: Owner,
    private readonly records: Records,
  ) {
    this.since = owner.storage.value("since", z.string().nullable(), null);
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

  /** The cursor moves only once its page is saved, so a kill or a full phone skips nothing. */
  async pull(abortSignal: AbortSignal): Promise<void> {
    const page = await pullRecords(this.api, this.since.get());
    requireSameOwner(abortSignal);
    this.apply(page);
    await this.owner.storage.whenSaved();
    requireSameOwner(abortSignal);
    this.since.set(page.since);
    if (page.hasMore) await this.pull(abortSignal);
  }

  private apply(page: PullReply): void {
    const { milestones } = this.records;
    milestones.putMany(
      page.milestones.map((award) => [award.code, earlierAward(milestones.get(award.code), award)]),
    );
    this.forEachKind(page, (records, list) => records.applyPulled(list));
  }

  private forEachKind(lists: RecordLists, visit: Visitor): void {
    const records: RecordsByKind = this.records;
    RECORD_KINDS.forEach(<Kind extends RecordKind>(kind: Kind) =>
      visit<Kind>(records[kind], lists[kind]),
    );
  }
}
