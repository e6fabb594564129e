import { Injectable } from "@nestjs/common";
import { type DailyTotals, type PracticeTime, TALK_KINDS } from "@savana/core";
import { Database } from "../database/database";
import { SyncRepository } from "./sync.repository";

const PRACTICE = `(
  SELECT day, seconds AS listening, 0 AS meditation FROM listening_logs WHERE user_id = $1
  UNION ALL
  SELECT day, 0, actual_sec FROM meditation_sessions WHERE user_id = $1
) practice`;

const PRACTICE_TIME = `
  coalesce(sum(listening), 0) AS "listeningSec", coalesce(sum(meditation), 0) AS "meditationSec"`;

@Injectable()
export class MilestoneRepository {
  constructor(
    private readonly database: Database,
    private readonly sync: SyncRepository,
  ) {}

  async earnedCodes(userId: string): Promise<string[]> {
    const earned = await this.database.rows<{ code: string }>(
      "SELECT code FROM user_milestones WHERE user_id = $1",
      [userId],
    );
    return earned.map(({ code }) => code);
  }

  /** The totals from `reach` days before the earliest of `days` to as many after the latest. */
  async totalsAround(userId: string, days: string[], reach: number): Promise<DailyTotals> {
    const sorted = days.toSorted();
    const rows = await this.database.rows<PracticeTime & { day: string }>(
      `SELECT day, ${PRACTICE_TIME} FROM ${PRACTICE}
       WHERE day BETWEEN $2::date - $4::integer AND $3::date + $4::integer GROUP BY day`,
      [userId, sorted.at(0), sorted.at(-1), reach],
    );
    return new Map(rows.map((row) => [row.day, row]));
  }

  totalPractice(userId: string): Promise<PracticeTime> {
    return this.database.oneRow(`SELECT ${PRACTICE_TIME} FROM ${PRACTICE}`, [userId]);
  }

  async talksCompleted(userId: string): Promise<number> {
    const { count } = await this.database.oneRow<{ count: number }>(
      `SELECT count(*) FROM playback_states JOIN content_items item ON item.id = item_id
       WHERE user_id = $1 AND completed AND kind = ANY ($2)`,
      [userId, TALK_KINDS],
    );
    return count;
  }

  async award(userId: string, codes: string[]): Promise<void> {
    await this.database.transaction(async (sql) => {
      const firstVersion = await this.sync.takeVersions(sql, userId, codes.length);
      await sql.run(
        `INSERT INTO user_milestones (user_id, code, version)
         SELECT $1, * FROM unnest($2::text[], $3::bigint[]) ON CONFLICT DO NOTHING`,
        [userId, codes, codes.map((_, index) => firstVersion + index)],
      );
    });
  }
}
