import { Inject, Injectable } from "@nestjs/common";
import type { SignIn } from "../access/accessTokens";
import { Database } from "../database/database";
import type { Sql } from "../database/sql";

// Counted from the last refresh. Signing in again is hard for many of our listeners.
const EXPIRY = "now() + interval '1 year'";

@Injectable()
export class TokenRepository {
  constructor(@Inject(Database) private readonly database: Sql) {}

  add(userId: string, tokenHash: string): Promise<SignIn> {
    return this.database.oneRow(
      `INSERT INTO refresh_tokens (user_id, token_hash, expires_at) VALUES ($1, $2, ${EXPIRY})
       RETURNING id, user_id AS "userId"`,
      [userId, tokenHash],
    );
  }

  /** Leaves only the used token and the next one valid. */
  rotate(usedHash: string, nextHash: string): Promise<SignIn | undefined> {
    return this.database.firstRow(
      `UPDATE refresh_tokens SET previous_hash = $1, token_hash = $2, expires_at = ${EXPIRY}
       WHERE $1 IN (token_hash, previous_hash) AND expires_at > now()
       RETURNING id, user_id AS "userId"`,
      [usedHash, nextHash],
    );
  }

  async delete(tokenHash: string): Promise<void> {
    await this.database.run("DELETE FROM refresh_tokens WHERE $1 IN (token_hash, previous_hash)", [
      tokenHash,
    ]);
  }

  async deleteExpired(): Promise<void> {
    await this.database.run("DELETE FROM refresh_tokens WHERE expires_at <= now()");
  }
}
