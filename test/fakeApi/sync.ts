import {
  dailyTotals,
  mergePushed,
  milestoneProgress,
  progressFrom,
  countTalksCompleted,
  milestonesDue,
  type PullQuery,
  pullQuerySchema,
  type PullReply,
  pullStart,
  type PushReply,
  type PushRequest,
  pushRequestSchema,
  readPush,
  RECORD_KINDS,
  recordKey,
  type RecordKind,
  type SyncChange,
  type SyncRecord,
  toPullReply,
} from "@savana/core";
import { type FakeArea, parse, refuse, route } from "./routing";
import type { FakeState } from "./state";

interface SyncHelpers {
  /** Returns a function that restores the accounts and their records to how they are now. */
  backUp(): () => void;
}

interface Row extends SyncChange {
  memberId: string;
  key: string;
}

export function syncArea(state: FakeState): FakeArea<SyncHelpers> {
  let rows: Row[] = [];
  const latest = { version: 0, restoreId: 0 };
  state.onAccountDeleted.push((id) => (rows = rows.filter((row) => row.memberId !== id)));

  function find(memberId: string, list: Row["list"], key: string): Row | undefined {
    return rows.find((row) => row.key === key && row.list === list && row.memberId === memberId);
  }

  function write(memberId: string, list: Row["list"], key: string, record: Row["record"]): void {
    const replaced = find(memberId, list, key);
    latest.version += 1;
    rows = rows.filter((row) => row !== replaced);
    rows.push({ memberId, list, key, record, version: latest.version });
  }

  function store(memberId: string, kind: RecordKind, record: SyncRecord): void {
    const key = recordKey(kind, record);
    const held = find(memberId, kind, key)?.record as SyncRecord | undefined;
    const { toSave, copies } = mergePushed(kind, held ? [held] : [], [record], state.now());
    for (const merged of toSave) write(memberId, kind, key, merged);
    for (const copy of copies) store(memberId, kind, copy);
  }

  function awardMilestones(memberId: string): void {
    const all = pull(memberId, { limit: Infinity });
    const totals = dailyTotals(all.listeningLogs, all.meditationSessions);
    const earned = all.milestones.map(({ code }) => code);
    const progress = progressFrom(totals, countTalksCompleted(all.playbackStates));
    for (const { code } of milestonesDue(milestoneProgress(progress), earned)) {
      write(memberId, "milestones", code, { code, earnedAt: state.now() });
    }
  }

  function push(memberId: string, request: PushRequest): PushReply {
    const { records, rejected } = readPush(request) ?? refuse(422, "invalid_input");
    for (const kind of RECORD_KINDS) {
      const ofOthers = rows.filter((row) => row.list === kind && row.memberId !== memberId);
      for (const record of records[kind]) {
        const id = recordKey(kind, record);
        if (record.itemId !== null && !state.items.has(record.itemId)) {
          rejected.push({ kind, id, code: "unknown_item" });
        } else if ("id" in record && ofOthers.some((row) => row.key === id)) {
          rejected.push({ kind, id, code: "id_taken" });
        } else {
          store(memberId, kind, record);
        }
      }
    }
    awardMilestones(memberId);
    return { rejected };
  }

  function withItemDetails(row: Row): Row {
    const { list, record } = row;
    const item = "itemId" in record ? state.items.get(record.itemId ?? "") : undefined;
    if (list === "playbackStates") return { ...row, record: { ...record, kind: item?.kind } };
    if (list !== "notes" && list !== "sadhuMarks") return row;

    const shown = item?.status === "draft" ? undefined : item;
    const titles = { itemTitleSi: shown?.titleSi ?? null, itemTitleEn: shown?.titleEn ?? null };
    return { ...row, record: { ...record, ...titles } };
  }

  function pull(memberId: string, query: PullQuery): PullReply {
    const after = pullStart(query, latest);
    const changes = rows.filter((row) => row.memberId === memberId && row.version > after);
    return toPullReply(changes.map(withItemDetails), query, latest);
  }

  function backUp(): () => void {
    const backup = {
      rows: [...rows],
      members: [...state.members.values()].map((member) => ({ ...member })),
    };
    return () => {
      rows = [...backup.rows];
      state.members = new Map(backup.members.map((member) => [member.id, { ...member }]));
      latest.restoreId += 1;
    };
  }

  return {
    routes: [
      route("POST /sync/push", "listener", ({ caller, body }) =>
        push(caller.id, parse(pushRequestSchema, body)),
      ),
      route("GET /sync/pull", "listener", ({ caller, query }) =>
        pull(caller.id, parse(pullQuerySchema, query)),
      ),
      route("GET /sync/positions/:id", "listener", ({ caller, id }) => ({
        playbackState: find(caller.id, "playbackStates", id)?.record ?? null,
      })),
    ],
    helpers: { backUp },
  };
}
