import { Injectable, type OnApplicationBootstrap } from "@nestjs/common";
import { Jobs } from "../platform/jobs";
import { CrashesRepository } from "./crashes.repository";

const QUEUE = "delete-old-crash-reports";
const HOURLY = "30 * * * *";

@Injectable()
export class RetentionJob implements OnApplicationBootstrap {
  constructor(
    private readonly jobs: Jobs,
    private readonly crashes: CrashesRepository,
  ) {}

  async onApplicationBootstrap(): Promise<void> {
    await this.jobs.repeat(QUEUE, HOURLY, () => this.crashes.deleteOld());
  }
}
