import { Injectable, type OnApplicationBootstrap } from "@nestjs/common";
import { Jobs } from "../../platform/jobs";
import { Log } from "../../platform/log";
import { Mailer } from "../../platform/mailer";
import { QueueRepository } from "../moderation/queue.repository";
import { reminderMail } from "./reminderMail";
import { MONASTERY_TIME_ZONE, type Recipient, RemindersRepository } from "./reminders.repository";

const QUEUE = "remind-moderators";
const HOURLY_IN_DAYTIME = "0 7-20 * * *";

/** Sends each moderator one mail a day, at the first daytime hour that finds anything waiting. */
@Injectable()
export class RemindersService implements OnApplicationBootstrap {
  constructor(
    private readonly reminders: RemindersRepository,
    private readonly queue: QueueRepository,
    private readonly jobs: Jobs,
    private readonly mailer: Mailer,
    private readonly log: Log,
  ) {}

  async onApplicationBootstrap(): Promise<void> {
    await this.jobs.repeat(
      QUEUE,
      HOURLY_IN_DAYTIME,
      () => this.remindModerators(),
      MONASTERY_TIME_ZONE,
    );
  }

  async remindModerators(): Promise<void> {
    const { count } = await this.queue.countWaiting();
    if (count === 0) return;
    for (const moderator of await this.reminders.moderators()) await this.remind(moderator, count);
  }

  /** A mail that fails is tried again in the next hour, and does not hold up the others. */
  private async remind(moderator: Recipient, waitingCount: number): Promise<void> {
    if (!(await this.reminders.claimToday(moderator.id))) return;
    try {
      await this.mailer.send(reminderMail(moderator, waitingCount));
    } catch (error) {
      this.log.error("A moderator's reminder was not sent", error);
      await this.reminders.releaseClaim(moderator.id);
    }
  }
}
