import { Injectable, type OnApplicationBootstrap } from "@nestjs/common";
import { Jobs } from "../../platform/jobs";
import { BulkChanges } from "./bulkChanges";
import { ItemsRepository } from "./items.repository";

const QUEUE = "scheduled-publishing";
const EVERY_MINUTE = "* * * * *";

@Injectable()
export class ScheduledPublishingJob implements OnApplicationBootstrap {
  constructor(
    private readonly jobs: Jobs,
    private readonly items: ItemsRepository,
    private readonly bulkChanges: BulkChanges,
  ) {}

  async onApplicationBootstrap(): Promise<void> {
    await this.jobs.repeat(QUEUE, EVERY_MINUTE, () => this.publishDueItems());
  }

  async publishDueItems(): Promise<void> {
    await this.bulkChanges.apply({
      items: await this.items.dueForPublishing(),
      status: "published",
    });
  }
}
