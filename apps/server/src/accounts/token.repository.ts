import { Injectable } from "@nestjs/common";
import { Database } from "../database/database";

// Counted from the last refresh. Signing in again is hard for many of our listeners.
const EXPIRY = "now() + interval '1 year'";

@Injectable()
export class TokenRepository {
  constructor(private readonly database: Database) {}

  async add(userId: string, tokenHash: string): Promise<void> {
    await this.database.run(
      `INSERT INTO refresh_tokens (user_id, token_hash, expires_at) VALUES ($1, $2, ${EXPIRY})`,
      [userId, tokenHash],
    );
  }

  /** Leaves only the used token and its successor good. Returns their account's id. */
  async rotate(usedHash: string, successorHash: string): Promise<string | undefined> {
    const row = await this.database.firstRow<{ userId: string }>(
      `UPDATE refresh_tokens SET previous_hash = $1, token_hash = $2, expires_at = ${EXPIRY}
       WHERE $1 IN (token_hash, previous_hash) AND expires_at > now()
       RETURNING user_id AS "userId"`,
      [usedHash, successorHash],
    );
    return row?.userId;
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
