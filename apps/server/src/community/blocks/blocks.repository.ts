import { Injectable } from "@nestjs/common";
import type { BlockedMember, Page, PageQuery } from "@savana/core";
import { Database } from "../../database/database";
import { SqlValues } from "../../database/sql";
import { toPage } from "../../http/paging";
import { MEMBER_COLUMNS } from "../communitySql";
import { pageBy } from "../paging";

@Injectable()
export class BlocksRepository {
  constructor(private readonly database: Database) {}

  async page(blockerId: string, query: PageQuery): Promise<Page<BlockedMember>> {
    const values = new SqlValues();
    const rows = await this.database.rows<BlockedMember>(
      `SELECT ${MEMBER_COLUMNS}, block.created_at AS "blockedAt"
       FROM blocks block JOIN users member ON member.id = block.blocked_id
       WHERE block.blocker_id = ${values.add(blockerId)}
       ${pageBy(["block.created_at", "block.blocked_id", "DESC"], query, values)}`,
      values.list,
    );
    return toPage(rows, query.limit, ({ blockedAt, id }) => [blockedAt, id]);
  }

  /** False if there is no such member. */
  async add(blockerId: string, blockedId: string): Promise<boolean> {
    const blocked = await this.database.run(
      `INSERT INTO blocks (blocker_id, blocked_id) SELECT $1, id FROM users WHERE id = $2 FOR KEY SHARE
       ON CONFLICT (blocker_id, blocked_id) DO UPDATE SET created_at = blocks.created_at`,
      [blockerId, blockedId],
    );
    return blocked > 0;
  }

  async remove(blockerId: string, blockedId: string): Promise<void> {
    const statement = "DELETE FROM blocks WHERE blocker_id = $1 AND blocked_id = $2";
    await this.database.run(statement, [blockerId, blockedId]);
  }
}
