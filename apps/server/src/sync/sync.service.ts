import { Injectable } from "@nestjs/common";
import {
  type AccountIds,
  type HeldAccounts,
  mergePushed,
  type PositionReply,
  positionReplySchema,
  type PullQuery,
  type PullReply,
  pullStart,
  type PushReply,
  type PushRequest,
  readPush,
  RECORD_KINDS,
  recordKey,
  type RecordKind,
  type Rejection,
  type SyncRecord,
  toPullReply,
} from "@savana/core";
import type { Caller } from "../access/access";
import { Database } from "../database/database";
import type { Sql } from "../database/sql";
import { invalidInput } from "../http/refusal";
import { MilestoneService } from "./milestone.service";
import { SeenEdits } from "./seenEdits";
import { SyncRepository } from "./sync.repository";

function reject(kind: RecordKind, records: SyncRecord[], code: Rejection["code"]): Rejection[] {
  return records.map((record) => ({ kind, id: recordKey(kind, record), code }));
}

@Injectable()
export class SyncService {
  constructor(
    private readonly database: Database,
    private readonly repository: SyncRepository,
    private readonly milestones: MilestoneService,
    private readonly seenEdits: SeenEdits,
  ) {}

  async push(caller: Caller, request: PushRequest): Promise<PushReply> {
    const push = readPush(request);
    if (!push) throw invalidInput({ records: "invalid" });
    const { records, rejected } = push;
    records.notes = await this.seenEdits.withSeenTexts(caller, records.notes);
    const itemIds = Object.values(records)
      .flat()
      .flatMap(({ itemId }) => itemId ?? []);
    const existing = await this.repository.existingItemIds(itemIds);
    const isKnown = ({ itemId }: SyncRecord): boolean => itemId === null || existing.has(itemId);

    await this.database.transaction(async (sql) => {
      for (const kind of RECORD_KINDS) {
        const unknown = records[kind].filter((record) => !isKnown(record));
        const taken = await this.store(sql, caller.id, kind, records[kind].filter(isKnown));
        rejected.push(...reject(kind, unknown, "unknown_item"), ...reject(kind, taken, "id_taken"));
      }
    });
    await this.milestones.awardAfter(caller.id, records);
    return { rejected };
  }

  async pull(caller: Caller, query: PullQuery): Promise<PullReply> {
    const latest = await this.repository.latestCursor(caller.id);
    const after = pullStart(query, latest);
    if (after === latest.version) return toPullReply([], query, latest);
    const changes = await this.repository.changes(
      caller.id,
      after,
      latest.version,
      query.limit + 1,
    );
    const reply = toPullReply(changes, query, latest);
    await this.seenEdits.recordPull(caller, reply.notes);
    return reply;
  }

  async position(userId: string, itemId: string): Promise<PositionReply> {
    const [state] = await this.repository.find(this.database, userId, "playbackStates", [itemId]);
    return positionReplySchema.parse({ playbackState: state ?? null });
  }

  async deletedAccounts({ accounts }: HeldAccounts): Promise<AccountIds> {
    return { accountIds: await this.repository.deletedAmong(accounts) };
  }

  /** Merges records into the account's, and returns those whose ids belong to another account. */
  private async store(
    sql: Sql,
    userId: string,
    kind: RecordKind,
    pushed: SyncRecord[],
  ): Promise<SyncRecord[]> {
    if (pushed.length === 0) return [];
    const firstVersion = await this.repository.takeVersions(sql, userId, pushed.length);
    const ids = pushed.map((record) => ("id" in record ? record.id : record.itemId));
    const stored = await this.repository.find(sql, userId, kind, ids);
    const { toSave, copies } = mergePushed(kind, stored, pushed, new Date().toISOString());
    const rows = toSave.map((record, index) => ({ ...record, version: firstVersion + index }));
    const taken = await this.repository.save(sql, userId, kind, rows);
    await this.store(sql, userId, kind, copies);
    return taken;
  }
}
