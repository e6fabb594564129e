import { Injectable } from "@nestjs/common";
import { type Language, NEUTRAL_NAMES, type Profile, type ProfileChanges } from "@savana/core";
import { Database } from "../database/database";

const PROFILE_COLUMNS = `
  id, email, display_name AS "displayName", language, role,
  CASE WHEN suspended_until > now() THEN suspended_until END AS "suspendedUntil",
  to_char(reminder_time, 'HH24:MI') AS "reminderTime", wifi_only AS "wifiOnly",
  created_at AS "createdAt", changed_at AS "changedAt"`;

const REACTIONS_PER_BATCH = 500;

@Injectable()
export class AccountRepository {
  constructor(private readonly database: Database) {}

  findById(id: string): Promise<Profile | undefined> {
    return this.database.firstRow(`SELECT ${PROFILE_COLUMNS} FROM users WHERE id = $1`, [id]);
  }

  findByEmail(email: string): Promise<Profile | undefined> {
    return this.database.firstRow(`SELECT ${PROFILE_COLUMNS} FROM users WHERE email = $1`, [email]);
  }

  /** The names of the editors and moderators other than this member. */
  async staffNames(exceptId: string): Promise<string[]> {
    const staff = await this.database.rows<{ name: string }>(
      "SELECT display_name AS name FROM users WHERE role <> 'listener' AND id <> $1",
      [exceptId],
    );
    return staff.map(({ name }) => name);
  }

  /** Gives nothing when the address has an account already. */
  createIfMissing(email: string, language: Language): Promise<Profile | undefined> {
    return this.database.firstRow(
      `INSERT INTO users (email, language, display_name) VALUES ($1, $2, $3)
       ON CONFLICT (email) DO NOTHING RETURNING ${PROFILE_COLUMNS}`,
      [email, language, NEUTRAL_NAMES[language]],
    );
  }

  update(id: string, changes: ProfileChanges): Promise<Profile | undefined> {
    const { displayName, language, wifiOnly, reminderTime, changedAt } = changes;
    return this.database.firstRow(
      `UPDATE users SET
         display_name = coalesce($2, display_name),
         language = coalesce($3, language),
         wifi_only = coalesce($4, wifi_only),
         reminder_time = CASE WHEN $5 THEN $6 ELSE reminder_time END,
         changed_at = least($7, now())
       WHERE id = $1 RETURNING ${PROFILE_COLUMNS}`,
      [id, displayName, language, wifiOnly, reminderTime !== undefined, reminderTime, changedAt],
    );
  }

  /** Foreign keys remove or anonymise everything else. */
  async delete({ id, email }: Pick<Profile, "id" | "email">): Promise<void> {
    await this.deleteReactions(id);
    await this.database.run(
      `WITH codes AS (DELETE FROM sign_in_codes WHERE email = $2) DELETE FROM users WHERE id = $1`,
      [id, email],
    );
  }

  /**
   * Each reaction updates its post's count, and deleting a user blocks all writes to posts. So the
   * reactions go first, in short transactions that lock their posts in a fixed order.
   */
  private async deleteReactions(userId: string): Promise<void> {
    const reactions = await this.database.rows<{ postId: string }>(
      `SELECT post_id AS "postId" FROM reactions WHERE user_id = $1`,
      [userId],
    );
    const postIds = reactions.map(({ postId }) => postId);
    for (let start = 0; start < postIds.length; start += REACTIONS_PER_BATCH) {
      const batch = postIds.slice(start, start + REACTIONS_PER_BATCH);
      await this.database.transaction(async (sql) => {
        await sql.run("SELECT FROM posts WHERE id = ANY ($1) ORDER BY id FOR NO KEY UPDATE", [
          batch,
        ]);
        await sql.run("DELETE FROM reactions WHERE user_id = $1 AND post_id = ANY ($2)", [
          userId,
          batch,
        ]);
      });
    }
  }
}
