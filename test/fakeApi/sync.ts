import {
  cutFutureStamps,
  dailyTotals,
  mergeRecords,
  milestoneProgress,
  milestonesDue,
  type PullQuery,
  pullQuerySchema,
  type PullReply,
  type PushReply,
  type PushRequest,
  pushRequestSchema,
  readPush,
  RECORD_KINDS,
  recordKey,
  type RecordKind,
  type SyncChange,
  type SyncRecords,
  toPullReply,
} from "@savana/core";
import { type FakeArea, parse, route } from "./routing";
import type { FakeState } from "./state";

/** One account's records and awards, each under the version of its last change. */
class AccountRecords {
  private readonly changes = new Map<string, SyncChange>();
  private version = 0;

  constructor(private readonly state: FakeState) {}

  find<Kind extends RecordKind>(kind: Kind, key: string): SyncRecords[Kind] | undefined {
    return this.changes.get(`${kind} ${key}`)?.record as SyncRecords[Kind] | undefined;
  }

  merge<Kind extends RecordKind>(kind: Kind, incoming: SyncRecords[Kind]): void {
    const held = this.find(kind, recordKey(kind, incoming));
    const sent = { ...held, ...incoming };
    if (JSON.stringify(sent) === JSON.stringify(held)) return;
    const merged = cutFutureStamps(mergeRecords(kind, held, incoming), this.state.now());
    this.write(kind, recordKey(kind, merged), merged);
  }

  awardMilestones(): void {
    const all = this.pull({ since: 0, limit: Infinity });
    const totals = dailyTotals(all.listeningLogs, all.meditationSessions);
    const earned = all.milestones.map(({ code }) => code);
    for (const { code } of milestonesDue(milestoneProgress(totals, all.playbackStates), earned)) {
      this.write("milestones", code, { code, earnedAt: this.state.now() });
    }
  }

  pull({ since, limit }: PullQuery): PullReply {
    const changes = [...this.changes.values()]
      .filter(({ version }) => version > since || since > this.version)
      .sort((first, second) => first.version - second.version)
      .map((change) => this.withItemDetails(change));
    return toPullReply(changes, limit, this.version);
  }

  private write(list: SyncChange["list"], key: string, record: SyncChange["record"]): void {
    this.version += 1;
    this.changes.set(`${list} ${key}`, { list, record, version: this.version });
  }

  private withItemDetails(change: SyncChange): SyncChange {
    const { list, record } = change;
    const item = "itemId" in record ? this.state.items.get(record.itemId ?? "") : undefined;
    if (list === "playbackStates") return { ...change, record: { ...record, kind: item?.kind } };
    if (list !== "notes") return change;

    const shown = item?.status === "draft" ? undefined : item;
    const titles = { itemTitleSi: shown?.titleSi ?? null, itemTitleEn: shown?.titleEn ?? null };
    return { ...change, record: { ...record, ...titles } };
  }
}

export function syncArea(state: FakeState): FakeArea {
  const accounts = new Map<string, AccountRecords>();
  state.onAccountDeleted.push((memberId) => accounts.delete(memberId));

  function recordsOf(memberId: string): AccountRecords {
    const account = accounts.get(memberId) ?? new AccountRecords(state);
    accounts.set(memberId, account);
    return account;
  }

  function push(account: AccountRecords, request: PushRequest): PushReply {
    const { records, rejected } = readPush(request);
    const others = [...accounts.values()].filter((other) => other !== account);
    for (const kind of RECORD_KINDS) {
      for (const record of records[kind]) {
        const id = recordKey(kind, record);
        if (record.itemId !== null && !state.items.has(record.itemId)) {
          rejected.push({ kind, id, code: "unknown_item" });
        } else if ("id" in record && others.some((other) => other.find(kind, id))) {
          rejected.push({ kind, id, code: "id_taken" });
        } else {
          account.merge(kind, record);
        }
      }
    }
    account.awardMilestones();
    return { rejected };
  }

  return {
    routes: [
      route("POST /sync/push", "listener", ({ caller, body }) =>
        push(recordsOf(caller.id), parse(pushRequestSchema, body)),
      ),
      route("GET /sync/pull", "listener", ({ caller, query }) =>
        recordsOf(caller.id).pull(parse(pullQuerySchema, query)),
      ),
    ],
    helpers: {},
  };
}
