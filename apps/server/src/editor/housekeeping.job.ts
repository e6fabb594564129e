import { Injectable, type OnApplicationBootstrap } from "@nestjs/common";
import { Jobs } from "../platform/jobs";
import { ItemsRepository } from "./items/items.repository";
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
  ) {}

  async onApplicationBootstrap(): Promise<void> {
    await this.jobs.repeat(QUEUE, HOURLY, () => this.tidy());
  }

  async tidy(): Promise<void> {
    await this.items.foldSecondsHeard();
    await this.uploads.removeAbandoned(await this.recordings.allIds());
    await this.smallCopies.enqueueMissing();
  }
}
