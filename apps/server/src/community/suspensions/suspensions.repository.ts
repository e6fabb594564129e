import { Injectable } from "@nestjs/common";
import type { Member, Page, PageQuery, Role, SuspendedMember } from "@savana/core";
import { Database } from "../../database/database";
import { type Sql, SqlValues } from "../../database/sql";
import { toPage } from "../../http/paging";
import { MEMBER_COLUMNS } from "../communitySql";
import { pageBy } from "../paging";

export type LockedMember = Member & { role: Role; isSuspended: boolean };

@Injectable()
export class SuspensionsRepository {
  constructor(private readonly database: Database) {}

  async page(query: PageQuery): Promise<Page<SuspendedMember>> {
    const values = new SqlValues();
    const rows = await this.database.rows<SuspendedMember>(
      `SELECT ${MEMBER_COLUMNS}, suspended_until AS "suspendedUntil"
       FROM users member WHERE suspended_until > now()
       ${pageBy(["suspended_until", "id", "ASC"], query, values)}`,
      values.list,
    );
    return toPage(rows, query.limit, ({ suspendedUntil, id }) => [suspendedUntil, id]);
  }

  lock(sql: Sql, userId: string): Promise<LockedMember | undefined> {
    return sql.firstRow(
      `SELECT ${MEMBER_COLUMNS}, role, (suspended_until > now()) IS TRUE AS "isSuspended"
       FROM users member WHERE id = $1 FOR NO KEY UPDATE`,
      [userId],
    );
  }

  async setEnd(sql: Sql, userId: string, until: string | null): Promise<void> {
    await sql.run("UPDATE users SET suspended_until = $2 WHERE id = $1", [userId, until]);
  }
}
