import { rename, rm } from "node:fs/promises";
import { Injectable, type OnApplicationBootstrap, type OnModuleDestroy } from "@nestjs/common";
import type { ConversionFailure } from "@savana/core";
import { Database } from "../../database/database";
import { isOutage } from "../../database/outage";
import type { Sql } from "../../database/sql";
import { newMediaKey } from "../../media/mediaFiles";
import { Jobs } from "../../platform/jobs";
import { Log } from "../../platform/log";
import { ItemFiles } from "../items/itemFiles";
import { ItemsService } from "../items/items.service";
import { ConversionError, convertToMp3, STEP_TIMEOUT_SEC } from "./ffmpeg";
import { RecordingsRepository, type StoredRecording } from "./recordings.repository";
import { SmallCopies } from "./smallCopies";
import { Uploads } from "./uploads";

const QUEUE = "convert-recording";
const JOB_OPTIONS = {
  expireInSeconds: 3 * STEP_TIMEOUT_SEC,
  retryLimit: 10,
  retryDelay: 5,
  retryBackoff: true,
};
const TAKEOVER_QUEUE = "take-over-conversions";
const EVERY_MINUTE = "* * * * *";
const HEARTBEAT_SEC = 20;
const STALLED_AFTER_SEC = 3 * HEARTBEAT_SEC;

// These are the file's fault, so they are shown to the editor and not logged.
const BAD_FILE_FAILURES: ConversionFailure[] = ["not_audio", "empty", "silent", "too_long"];

/**
 * Converts one recording at a time on each instance. A job may run twice, even at once: only the
 * run that moves its recording out of "converting" is kept.
 */
@Injectable()
export class Conversions implements OnApplicationBootstrap, OnModuleDestroy {
  private readonly shutdown = new AbortController();
  private workerId = "";

  constructor(
    private readonly jobs: Jobs,
    private readonly database: Database,
    private readonly repository: RecordingsRepository,
    private readonly uploads: Uploads,
    private readonly items: ItemsService,
    private readonly files: ItemFiles,
    private readonly smallCopies: SmallCopies,
    private readonly log: Log,
  ) {}

  async onApplicationBootstrap(): Promise<void> {
    await this.jobs.addQueue(QUEUE);
    // After a restart there is no need to wait for a heartbeat to stop.
    for (const recording of await this.repository.allConverting()) {
      await this.enqueue(this.database, recording);
    }
    this.workerId = await this.jobs.work<StoredRecording>(QUEUE, async (jobs) => {
      for (const job of jobs) await this.run(job.data);
    });
    await this.jobs.repeat(TAKEOVER_QUEUE, EVERY_MINUTE, () => this.takeOverStalled());
  }

  onModuleDestroy(): void {
    this.shutdown.abort();
  }

  /** The job is committed with the rest of the caller's transaction. */
  async enqueue(sql: Sql, recording: StoredRecording): Promise<void> {
    await this.jobs.send(QUEUE, recording, {
      ...JOB_OPTIONS,
      db: { executeSql: async (text, values) => ({ rows: await sql.rows(text, values) }) },
    });
  }

  /** Starts a committed job now, and not at the next poll. */
  wake(): void {
    this.jobs.notifyWorker(this.workerId);
  }

  /** Queues a dead instance's conversion again. Its own job would expire only after hours. */
  async takeOverStalled(): Promise<void> {
    await this.database.transaction(async (sql) => {
      for (const recording of await this.repository.releaseStalled(sql, STALLED_AFTER_SEC)) {
        await this.enqueue(sql, recording);
      }
    });
  }

  private async run(recording: StoredRecording): Promise<void> {
    if (!(await this.repository.renewHeartbeat(recording.id))) return;
    const heartbeat = setInterval(() => {
      this.repository
        .renewHeartbeat(recording.id)
        .catch((error) => this.log.error("A conversion's heartbeat failed", error));
    }, HEARTBEAT_SEC * 1000);
    try {
      await this.convert(recording);
    } catch (error) {
      // Neither is the recording's fault, so the queue tries again.
      if (this.shutdown.signal.aborted || isOutage(error)) throw error;
      const failure = error instanceof ConversionError ? error.failure : "unknown";
      if (!BAD_FILE_FAILURES.includes(failure)) {
        this.log.error("A conversion failed", error, { ...recording, failure });
      }
      await this.repository.markFailed(recording.id, failure);
    } finally {
      clearInterval(heartbeat);
    }
  }

  private async convert({ id, itemId }: StoredRecording): Promise<void> {
    const mediaKey = newMediaKey("mp3");
    // Written among the uploads, where housekeeping finds what a crash leaves behind.
    const unfinished = this.uploads.pathOf(mediaKey);
    try {
      const audio = await convertToMp3(this.uploads.pathOf(id), unfinished, this.shutdown.signal);
      await this.items.rewrite(itemId, async (item, sql) => {
        if (!(await this.repository.markReady(sql, id, mediaKey))) return item;
        await rename(unfinished, this.files.pathOf(mediaKey));
        return { ...item, ...audio, mediaKey };
      });
      await this.smallCopies.enqueue([mediaKey]);
    } finally {
      await rm(unfinished, { force: true });
    }
  }
}
