import { Injectable } from "@nestjs/common";
import { FEWEST_SADHU_MEMBERS, SADHU_SPAN_SEC, type SadhuCounts, TALK_KINDS } from "@savana/core";
import { Database } from "../database/database";

const JOIN_PUBLISHED_TALK = `
  JOIN content_items item ON item.id = item_id AND item.status = 'published' AND item.kind = ANY ($2)`;

@Injectable()
export class SadhuRepository {
  constructor(private readonly database: Database) {}

  /** Counting reads all of a talk's marks, so its result is reused for a minute. */
  async counts(itemId: string): Promise<SadhuCounts> {
    const recent = await this.database.firstRow<SadhuCounts>(
      `SELECT counts FROM sadhu_counts ${JOIN_PUBLISHED_TALK}
       WHERE item_id = $1 AND counted_at > now() - interval '1 minute'`,
      [itemId, TALK_KINDS],
    );
    return recent ?? (await this.recount(itemId)) ?? { counts: [] };
  }

  /** Stores and gives nothing while too few members have marked the talk. */
  private recount(itemId: string): Promise<SadhuCounts | undefined> {
    return this.database.firstRow(
      `WITH marks AS (
         SELECT user_id, half_minute FROM sadhu_marks ${JOIN_PUBLISHED_TALK}
         WHERE item_id = $1 AND is_marked AND position_sec <= item.duration_sec
           AND user_id NOT IN (SELECT id FROM users WHERE suspended_until > now())
       )
       INSERT INTO sadhu_counts (item_id, counts)
       SELECT $1, json_agg(span ORDER BY "fromSec")
       FROM (SELECT half_minute * $3 AS "fromSec", count(*) FROM marks GROUP BY half_minute) span
       HAVING (SELECT count(DISTINCT user_id) FROM marks) >= $4
       ON CONFLICT (item_id) DO UPDATE SET counts = excluded.counts, counted_at = now()
       RETURNING counts`,
      [itemId, TALK_KINDS, SADHU_SPAN_SEC, FEWEST_SADHU_MEMBERS],
    );
  }
}
