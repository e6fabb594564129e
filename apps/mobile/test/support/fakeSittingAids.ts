import { readFileSync } from "node:fs";
import path from "node:path";
import type { SittingAids } from "../../src/device/sittingAids";

export interface FakeSittingAids extends SittingAids {
  bellsRung: number;
  /** When the backup notice is due, if one is scheduled. */
  noticeAtMs: number | null;
}

export function createFakeSittingAids(): FakeSittingAids {
  const aids: FakeSittingAids = {
    bellsRung: 0,
    noticeAtMs: null,
    readBlock: async (block) =>
      new Uint8Array(readFileSync(path.join(__dirname, `../../assets/bells/${block}.mp3`))),
    ringBell: async () => void (aids.bellsRung += 1),
    scheduleEndNotice: ({ afterSec }) => void (aids.noticeAtMs = Date.now() + afterSec * 1000),
    cancelEndNotice: () => void (aids.noticeAtMs = null),
  };
  return aids;
}
