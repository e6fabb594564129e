import { Injectable } from "@nestjs/common";
import { CODE_LIFETIME_MINUTES, CODES_VALID_AT_ONCE, type Language } from "@savana/core";
import { Database } from "../database/database";

@Injectable()
export class CodeRepository {
  constructor(private readonly database: Database) {}

  async add(email: string, codeHash: string, language: Language): Promise<void> {
    await this.database.run(
      `INSERT INTO sign_in_codes (email, code_hash, language, expires_at)
       VALUES ($1, $2, $3, now() + make_interval(mins => $4))`,
      [email, codeHash, language, CODE_LIFETIME_MINUTES],
    );
  }

  /**
   * If the code is valid, ends all of the address's codes and returns the language of the newest.
   * It is one statement, so of two requests with the same code only one finds anything to delete.
   */
  async redeem(email: string, codeHash: string): Promise<Language | undefined> {
    const newest = await this.database.firstRow<{ language: Language }>(
      `WITH latest AS (
         SELECT code_hash, expires_at FROM sign_in_codes WHERE email = $1 ORDER BY id DESC LIMIT $3
       ), ended AS (
         DELETE FROM sign_in_codes
         WHERE email = $1 AND EXISTS (SELECT FROM latest WHERE code_hash = $2 AND expires_at > now())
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
