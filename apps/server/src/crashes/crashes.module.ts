import { Module, type NestModule } from "@nestjs/common";
import { HttpAdapterHost } from "@nestjs/core";
import type { FastifyInstance } from "fastify";
import { CrashesController } from "./crashes.controller";
import { CrashesRepository } from "./crashes.repository";
import { RetentionJob } from "./retention.job";

const MOST_REPORT_BYTES = 8 * 1024;

@Module({ controllers: [CrashesController], providers: [CrashesRepository, RetentionJob] })
export class CrashesModule implements NestModule {
  constructor(private readonly host: HttpAdapterHost) {}

  /** Nest calls this before it registers any route. */
  configure(): void {
    this.host.httpAdapter.getInstance<FastifyInstance>().addHook("onRoute", (route) => {
      if (route.url === "/crash-reports") route.bodyLimit = MOST_REPORT_BYTES;
    });
  }
}
