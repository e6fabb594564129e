import { rename, rm } from "node:fs/promises";
import { Injectable, type OnApplicationBootstrap, type OnModuleDestroy } from "@nestjs/common";
import { smallCopyKey } from "@savana/core";
import { newMediaKey } from "../../media/mediaFiles";
import { Jobs } from "../../platform/jobs";
import { Log } from "../../platform/log";
import { ItemFiles } from "../items/itemFiles";
import { STEP_TIMEOUT_SEC, writeSmallMp3 } from "./ffmpeg";
import { RecordingsRepository } from "./recordings.repository";
import { Uploads } from "./uploads";

const QUEUE = "make-small-copy";

/** Makes the 32 kbit/s copy of each item's audio, one at a time on each instance. */
@Injectable()
export class SmallCopies implements OnApplicationBootstrap, OnModuleDestroy {
  private readonly shutdown = new AbortController();
  private workerId = "";

  constructor(
    private readonly jobs: Jobs,
    private readonly repository: RecordingsRepository,
    private readonly uploads: Uploads,
    private readonly files: ItemFiles,
    private readonly log: Log,
  ) {}

  async onApplicationBootstrap(): Promise<void> {
    // This policy keeps one waiting job for each singletonKey.
    await this.jobs.addQueue(QUEUE, "short");
    await this.enqueueMissing();
    this.workerId = await this.jobs.work<{ mediaKey: string }>(QUEUE, async (jobs) => {
      for (const job of jobs) await this.make(job.data.mediaKey);
    });
  }

  onModuleDestroy(): void {
    this.shutdown.abort();
  }

  async enqueue(mediaKeys: string[]): Promise<void> {
    await this.jobs.insert(
      mediaKeys.map((mediaKey) => ({
        name: QUEUE,
        data: { mediaKey },
        singletonKey: mediaKey,
        expireInSeconds: 2 * STEP_TIMEOUT_SEC,
      })),
    );
    this.jobs.notifyWorker(this.workerId);
  }

  /** Housekeeping calls this too, so a copy that failed or was lost is made again. */
  async enqueueMissing(): Promise<void> {
    const stored = await this.files.storedKeys();
    await this.repository.forgetSmallCopiesExcept([...stored]);
    const mediaKeys = await this.repository.mediaKeysWithoutSmallCopy();
    await this.enqueue(mediaKeys.filter((key) => stored.has(key)));
  }

  private async make(mediaKey: string): Promise<void> {
    if (!(await this.repository.needsSmallCopy(mediaKey))) return;
    const smallKey = smallCopyKey(mediaKey);
    const unfinished = this.uploads.pathOf(newMediaKey("mp3"));
    try {
      await writeSmallMp3(this.files.pathOf(mediaKey), unfinished, this.shutdown.signal);
      await rename(unfinished, this.files.pathOf(smallKey));
      const isInUse = await this.repository.setSmallCopy(mediaKey, smallKey);
      if (!isInUse) await rm(this.files.pathOf(smallKey), { force: true });
    } catch (error) {
      if (!this.shutdown.signal.aborted) this.log.error("A small copy failed", error, { mediaKey });
    } finally {
      await rm(unfinished, { force: true });
    }
  }
}
