import { setTimeout as delay } from "node:timers/promises";
import { type BeforeApplicationShutdown, Injectable, type OnModuleInit } from "@nestjs/common";
import PgBoss from "pg-boss";
import { Database } from "../database/database";
import { isOutage } from "../database/outage";
import { Log } from "./log";

const RETRY_MS = 1000;
const GRACE_MS = 5000;

/**
 * The queue's statements wait out an outage. pg-boss records a job's outcome once and catches no
 * error from doing so: a failure there would end the process and strand the job until it expires.
 * Trying again also settles the deadlock of two instances that create the same queue at once.
 */
function withRetries(database: Database): PgBoss.Db {
  return {
    async executeSql(text, values) {
      for (;;) {
        try {
          return await database.pool.query(text, values);
        } catch (error) {
          if (!isOutage(error)) throw error;
          await delay(RETRY_MS, undefined, { ref: !database.pool.ending });
        }
      }
    },
  };
}

/** The job queue in PostgreSQL. Areas register their workers in `onApplicationBootstrap`. */
@Injectable()
export class Jobs extends PgBoss implements OnModuleInit, BeforeApplicationShutdown {
  private queuesAdded = Promise.resolve();

  constructor(database: Database, log: Log) {
    super({ db: withRetries(database) });
    this.on("error", (error) => log.error("The job queue failed", error));
  }

  async onModuleInit(): Promise<void> {
    await this.start();
  }

  /** Creates queues one after another, because two that are created at once deadlock. */
  addQueue(name: string, policy?: PgBoss.QueuePolicy): Promise<void> {
    this.queuesAdded = this.queuesAdded.then(() => this.createQueue(name, { name, policy }));
    return this.queuesAdded;
  }

  /** Runs `task` on one of the instances at each time that `cron` names. */
  async repeat(
    queue: string,
    cron: string,
    task: () => Promise<unknown>,
    timeZone = "UTC",
  ): Promise<void> {
    await this.addQueue(queue);
    await this.schedule(queue, cron, {}, { tz: timeZone });
    await this.work(queue, { pollingIntervalSeconds: 60 }, task);
  }

  /** Stopping hands unfinished jobs back, which must not wait for a database that is away. */
  async beforeApplicationShutdown(): Promise<void> {
    const deadline = delay(2 * GRACE_MS, undefined, { ref: false });
    await Promise.race([this.stop({ timeout: GRACE_MS }), deadline]);
  }
}
