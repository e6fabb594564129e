import { Injectable } from "@nestjs/common";
import type {
  Page,
  PageQuery,
  Reaction,
  ReactionsQuery,
  ReactionState,
  ReactionType,
} from "@savana/core";
import type { Caller } from "../../access/access";
import { Database } from "../../database/database";
import { type Sql, SqlValues } from "../../database/sql";
import { toPage } from "../../http/paging";
import { authorOf, isNotBlocked } from "../communitySql";
import { pageBy } from "../paging";

/** The columns of a `ReactionState`, read from `posts post` for the reader in $1. */
export const REACTION_STATE_COLUMNS = `
  json_build_object(
    'sadhu', post.sadhu_count, 'grateful', post.grateful_count, 'inspired', post.inspired_count
  ) AS reactions,
  (SELECT type FROM reactions WHERE user_id = $1 AND post_id = post.id) AS "myReaction"`;

const REACTION_COLUMNS = `
  ${authorOf("user_id")} AS member, NOT ${isNotBlocked("user_id")} AS "isBlocked",
  created_at AS "createdAt"`;

function withoutBlockedName(reaction: Reaction): Reaction {
  const member = { id: reaction.member.id, displayName: "Blocked member", isMonastery: false };
  return reaction.isBlocked ? { ...reaction, member } : reaction;
}

function toReactionPage(rows: Reaction[], limit: number): Page<Reaction> {
  return toPage(rows.map(withoutBlockedName), limit, ({ createdAt, member }) => [
    createdAt,
    member.id,
  ]);
}

@Injectable()
export class ReactionsRepository {
  constructor(private readonly database: Database) {}

  async page(
    postId: string,
    query: ReactionsQuery,
    reader: Caller | undefined,
  ): Promise<Page<Reaction>> {
    const values = new SqlValues();
    values.add(reader?.id);
    const rows = await this.database.rows<Reaction>(
      `SELECT ${REACTION_COLUMNS}, type FROM reactions WHERE post_id = ${values.add(postId)}
         ${query.type ? `AND type = ${values.add(query.type)}` : ""}
       ${pageBy(["created_at", "user_id", "DESC"], query, values)}`,
      values.list,
    );
    return toReactionPage(rows, query.limit);
  }

  state(sql: Sql, userId: string, postId: string): Promise<ReactionState> {
    const query = `SELECT ${REACTION_STATE_COLUMNS} FROM posts post WHERE id = $2`;
    return sql.oneRow(query, [userId, postId]);
  }

  async set(sql: Sql, userId: string, postId: string, type: ReactionType): Promise<void> {
    await sql.run(
      `INSERT INTO reactions (user_id, post_id, type) VALUES ($1, $2, $3)
       ON CONFLICT (user_id, post_id) DO UPDATE SET type = $3 WHERE reactions.type <> $3`,
      [userId, postId, type],
    );
  }

  async clear(sql: Sql, userId: string, postId: string): Promise<void> {
    await sql.run("DELETE FROM reactions WHERE user_id = $1 AND post_id = $2", [userId, postId]);
  }

  async pageOfSadhus(
    commentId: string,
    query: PageQuery,
    reader: Caller | undefined,
  ): Promise<Page<Reaction>> {
    const values = new SqlValues();
    values.add(reader?.id);
    const rows = await this.database.rows<Reaction>(
      `SELECT ${REACTION_COLUMNS}, 'sadhu' AS type
       FROM comment_sadhus WHERE comment_id = ${values.add(commentId)}
       ${pageBy(["created_at", "user_id", "DESC"], query, values)}`,
      values.list,
    );
    return toReactionPage(rows, query.limit);
  }

  async addSadhu(sql: Sql, userId: string, commentId: string): Promise<void> {
    await sql.run(
      "INSERT INTO comment_sadhus (user_id, comment_id) VALUES ($1, $2) ON CONFLICT DO NOTHING",
      [userId, commentId],
    );
  }

  async removeSadhu(sql: Sql, userId: string, commentId: string): Promise<void> {
    const statement = "DELETE FROM comment_sadhus WHERE user_id = $1 AND comment_id = $2";
    await sql.run(statement, [userId, commentId]);
  }
}
