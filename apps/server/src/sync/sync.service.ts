import { Injectable } from "@nestjs/common";
import {
  cutFutureStamps,
  mergeRecords,
  type PullQuery,
  type PullReply,
  type PushReply,
  type PushRequest,
  readPush,
  RECORD_KINDS,
  recordKey,
  type RecordKind,
  type SyncRecord,
  toPullReply,
} from "@savana/core";
import { MilestoneService } from "./milestone.service";
import { PullRepository } from "./pull.repository";
import { PushRepository } from "./push.repository";

/** A push may hold several versions of one record, and a statement can write a row only once. */
function oneVersionEach(kind: RecordKind, records: SyncRecord[]): SyncRecord[] {
  const merged = new Map<string, SyncRecord>();
  for (const record of records) {
    const key = recordKey(kind, record);
    merged.set(key, mergeRecords(kind, merged.get(key), record));
  }
  return [...merged.values()];
}

@Injectable()
export class SyncService {
  constructor(
    private readonly pushes: PushRepository,
    private readonly pulls: PullRepository,
    private readonly milestones: MilestoneService,
  ) {}

  /**
   * Each kind commits by itself. If a later step fails, the phone gets no valid reply and sends the
   * whole push again, which repeats nothing and finishes the rest.
   */
  async push(userId: string, request: PushRequest): Promise<PushReply> {
    const { records, rejected } = readPush(request);
    const now = new Date().toISOString();
    for (const kind of RECORD_KINDS.filter((listed) => records[listed].length > 0)) {
      const versions = oneVersionEach(kind, records[kind]).map((sent) =>
        cutFutureStamps(sent, now),
      );
      rejected.push(...(await this.pushes.merge(userId, kind, versions)));
    }
    await this.milestones.awardAfter(userId, records);
    return { rejected };
  }

  async pull(userId: string, { since, limit }: PullQuery): Promise<PullReply> {
    const latest = await this.pulls.latestVersion(userId);
    // A cursor beyond the counter was issued before the database was restored from a backup.
    const after = since > latest ? 0 : since;
    const changes =
      after < latest ? await this.pulls.changes(userId, after, latest, limit + 1) : [];
    return toPullReply(changes, limit, latest);
  }
}
