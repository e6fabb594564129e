import { Injectable, type OnApplicationBootstrap } from "@nestjs/common";
import { Jobs } from "../platform/jobs";
import { Log } from "../platform/log";
import { ItemFiles } from "./items/itemFiles";
import { ItemsRepository } from "./items/items.repository";
import { ItemsService } from "./items/items.service";
import { RecordingsRepository } from "./recordings/recordings.repository";
import { SmallCopies } from "./recordings/smallCopies";
import { Uploads } from "./recordings/uploads";

const QUEUE = "editor-housekeeping";
const HOURLY = "17 * * * *";

@Injectable()
export class HousekeepingJob implements OnApplicationBootstrap {
  constructor(
    private readonly jobs: Jobs,
    private readonly items: ItemsRepository,
    private readonly recordings: RecordingsRepository,
    private readonly uploads: Uploads,
    private readonly smallCopies: SmallCopies,
    private readonly itemsService: ItemsService,
    private readonly files: ItemFiles,
    private readonly log: Log,
  ) {}

  async onApplicationBootstrap(): Promise<void> {
    await this.jobs.repeat(QUEUE, HOURLY, () => this.tidy());
  }

  async tidy(): Promise<void> {
    await this.items.foldSecondsHeard();
    await this.uploads.removeAbandoned(await this.recordings.allIds());
    await this.smallCopies.enqueueMissing();
    await this.checkMediaFiles();
  }

  /** Logs each missing file. A book's is written again, because its text is in the database. */
  private async checkMediaFiles(): Promise<void> {
    const expected = await this.recordings.allMediaFiles();
    const stored = await this.files.storedKeys();
    for (const { itemId, kind, mediaKey } of expected) {
      if (stored.has(mediaKey)) continue;
      this.log.error("A media file is missing", undefined, { itemId, mediaKey });
      if (kind === "book") {
        await this.itemsService.rewrite(itemId, (book) => this.files.withBookFile(book, book));
      }
    }
  }
}
