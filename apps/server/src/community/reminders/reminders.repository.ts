import { Injectable } from "@nestjs/common";
import type { Profile } from "@savana/core";
import { Database } from "../../database/database";

export const MONASTERY_TIME_ZONE = "Asia/Colombo";

export type Recipient = Pick<Profile, "id" | "email" | "language">;

@Injectable()
export class RemindersRepository {
  constructor(private readonly database: Database) {}

  /** Everyone who can act on the queue, editors included. */
  moderators(): Promise<Recipient[]> {
    return this.database.rows(
      `SELECT id, email, language FROM users
       WHERE role <> 'listener' AND (suspended_until > now()) IS NOT TRUE`,
    );
  }

  /** True for only one caller a day, however many instances ask at once. */
  async claimToday(userId: string): Promise<boolean> {
    const claimed = await this.database.run(
      `INSERT INTO queue_reminders (user_id, sent_on) VALUES ($1, (now() AT TIME ZONE $2)::date)
       ON CONFLICT (user_id) DO UPDATE SET sent_on = excluded.sent_on
       WHERE queue_reminders.sent_on < excluded.sent_on`,
      [userId, MONASTERY_TIME_ZONE],
    );
    return claimed > 0;
  }

  async releaseClaim(userId: string): Promise<void> {
    await this.database.run("DELETE FROM queue_reminders WHERE user_id = $1", [userId]);
  }
}
