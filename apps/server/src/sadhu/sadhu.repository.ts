import { Injectable } from "@nestjs/common";
import { FEWEST_SADHU_MEMBERS, SADHU_SPAN_SEC, type SadhuCounts, TALK_KINDS } from "@savana/core";
import { Database } from "../database/database";

@Injectable()
export class SadhuRepository {
  constructor(private readonly database: Database) {}

  /** Only a published talk has counts. Suspended members are left out. */
  async count(itemId: string): Promise<SadhuCounts> {
    const counts = await this.database.rows<SadhuCounts["counts"][number]>(
      `WITH marks AS (
         SELECT user_id, half_minute
         FROM sadhu_marks JOIN content_items item ON item.id = item_id
         WHERE item_id = $1 AND is_marked AND position_sec <= item.duration_sec
           AND item.status = 'published' AND item.kind = ANY ($2)
           AND user_id NOT IN (SELECT id FROM users WHERE suspended_until > now())
       )
       SELECT half_minute * $3 AS "fromSec", count(*) FROM marks
       WHERE (SELECT count(DISTINCT user_id) FROM marks) >= $4
       GROUP BY half_minute ORDER BY half_minute`,
      [itemId, TALK_KINDS, SADHU_SPAN_SEC, FEWEST_SADHU_MEMBERS],
    );
    return { counts };
  }
}
