import { Injectable } from "@nestjs/common";
import { CODE_LIFETIME_MINUTES, CODES_VALID_AT_ONCE, type Language } from "@savana/core";
import { Database } from "../database/database";

@Injectable()
export class CodeRepository {
  constructor(private readonly database: Database) {}

  /** Returns the code's id. */
  async add(email: string, codeHash: string, language: Language): Promise<number> {
    const { id } = await this.database.oneRow<{ id: number }>(
      `INSERT INTO sign_in_codes (email, code_hash, language, expires_at, is_mail_accepted)
       VALUES ($1, $2, $3, now() + make_interval(mins => $4), false) RETURNING id`,
      [email, codeHash, language, CODE_LIFETIME_MINUTES],
    );
    return id;
  }

  async markMailAccepted(id: number): Promise<void> {
    await this.database.run("UPDATE sign_in_codes SET is_mail_accepted = true WHERE id = $1", [id]);
  }

  async hasOutstandingCode(email: string): Promise<boolean> {
    const code = await this.database.firstRow(
      "SELECT id FROM sign_in_codes WHERE email = $1 AND expires_at > now() LIMIT 1",
      [email],
    );
    return code !== undefined;
  }

  /**
   * If the code is valid, ends all of the address's codes and returns the language of the newest.
   * It is one statement, so of two requests with the same code only one finds anything to delete.
   * Codes whose mail failed are ranked apart, so that they never displace one that was delivered.
   */
  async redeem(email: string, codeHash: string): Promise<Language | undefined> {
    const newest = await this.database.firstRow<{ language: Language }>(
      `WITH ranked AS (
         SELECT code_hash, expires_at, rank() OVER (PARTITION BY is_mail_accepted ORDER BY id DESC)
         FROM sign_in_codes WHERE email = $1
       ), ended AS (
         DELETE FROM sign_in_codes
         WHERE email = $1
           AND EXISTS (SELECT FROM ranked WHERE code_hash = $2 AND rank <= $3 AND expires_at > now())
         RETURNING id, language
       )
       SELECT language FROM ended ORDER BY id DESC`,
      [email, codeHash, CODES_VALID_AT_ONCE],
    );
    return newest?.language;
  }

  async deleteExpired(): Promise<void> {
    await this.database.run("DELETE FROM sign_in_codes WHERE expires_at <= now()");
  }
}
