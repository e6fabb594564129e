import { Injectable, type OnApplicationBootstrap } from "@nestjs/common";
import { Jobs } from "../platform/jobs";
import { CodeRepository } from "./code.repository";
import { TokenRepository } from "./token.repository";

const QUEUE = "delete-expired-credentials";
const HOURLY = "0 * * * *";

/** An unused code would otherwise keep the address of someone who never made an account. */
@Injectable()
export class ExpiryJob implements OnApplicationBootstrap {
  constructor(
    private readonly jobs: Jobs,
    private readonly codes: CodeRepository,
    private readonly tokens: TokenRepository,
  ) {}

  async onApplicationBootstrap(): Promise<void> {
    await this.jobs.repeat(QUEUE, HOURLY, () => this.run());
  }

  async run(): Promise<void> {
    await this.codes.deleteExpired();
    await this.tokens.deleteExpired();
  }
}
