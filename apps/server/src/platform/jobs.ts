import { type BeforeApplicationShutdown, Injectable, type OnModuleInit } from "@nestjs/common";
import PgBoss from "pg-boss";
import { Log } from "./log";
import { Settings } from "./settings";

/** The job queue in PostgreSQL. Areas register their workers in `onApplicationBootstrap`. */
@Injectable()
export class Jobs extends PgBoss implements OnModuleInit, BeforeApplicationShutdown {
  constructor(settings: Settings, log: Log) {
    super({ connectionString: settings.databaseUrl, max: 2 });
    this.on("error", (error) => log.error("The job queue failed", error));
  }

  async onModuleInit(): Promise<void> {
    await this.start();
  }

  async beforeApplicationShutdown(): Promise<void> {
    await this.stop({ timeout: 5000 });
  }
}
