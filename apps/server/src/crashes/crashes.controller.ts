import { Body, Controller, HttpCode, Ip, Post } from "@nestjs/common";
import { type CrashReport, crashReportSchema } from "@savana/core";
import { Access } from "../access/access";
import { type RateLimit, RateLimits } from "../platform/rateLimits";
import { CrashesRepository } from "./crashes.repository";

const PER_IP_ADDRESS: RateLimit = { name: "crash-reports-ip", uses: 100, perSec: 3600 };
const FROM_EVERYONE: RateLimit = { name: "crash-reports", uses: 5000, perSec: 3600 };

@Controller("crash-reports")
@Access("anyone")
export class CrashesController {
  constructor(
    private readonly crashes: CrashesRepository,
    private readonly rateLimits: RateLimits,
  ) {}

  @Post()
  @HttpCode(204)
  async report(
    @Body({ schema: crashReportSchema }) report: CrashReport,
    @Ip() ipAddress: string,
  ): Promise<void> {
    await this.rateLimits.spend(PER_IP_ADDRESS, ipAddress);
    await this.rateLimits.spend(FROM_EVERYONE, "everyone");
    await this.crashes.count(report);
  }
}
