import { Injectable } from "@nestjs/common";
import type { MemberQuery, MemberSummary, Role } from "@savana/core";
import { Database } from "../../database/database";
import { SqlValues } from "../../database/sql";
import { conflict, notFound } from "../../http/refusal";

const COLUMNS = `id, email, display_name AS "displayName", role`;

function containing(text: string): string {
  return `%${text.replace(/[\\%_]/g, "\\$&")}%`;
}

@Injectable()
export class MembersRepository {
  constructor(private readonly database: Database) {}

  list({ q, limit }: MemberQuery, afterEmail = ""): Promise<MemberSummary[]> {
    const values = new SqlValues();
    const isWanted = q ? `email LIKE ${values.add(containing(q))}` : "role <> 'listener'";
    return this.database.rows(
      `SELECT ${COLUMNS} FROM users WHERE ${isWanted} AND email > ${values.add(afterEmail)}
       ORDER BY email LIMIT ${values.add(limit + 1)}`,
      values.list,
    );
  }

  setRole(id: string, role: Role): Promise<MemberSummary> {
    return this.database.transaction(async (sql) => {
      // Locked, so that two editors who demote each other at once cannot both succeed.
      const editors = await sql.rows<{ id: string }>(
        "SELECT id FROM users WHERE role = 'editor' ORDER BY id FOR NO KEY UPDATE",
      );
      if (role !== "editor" && editors.every((editor) => editor.id === id)) {
        throw conflict("last_editor", "Make someone else an editor first.");
      }
      const member = await sql.firstRow<MemberSummary>(
        `UPDATE users SET role = $2 WHERE id = $1 RETURNING ${COLUMNS}`,
        [id, role],
      );
      if (!member) throw notFound();
      return member;
    });
  }
}
