import { type DynamicModule, Module } from "@nestjs/common";
import { Database } from "../database/database";
import { Jobs } from "./jobs";
import { Log } from "./log";
import { Mailer } from "./mailer";
import { RateLimits } from "./rateLimits";
import { Settings } from "./settings";
import { ShutdownDeadline } from "./shutdownDeadline";

/** What every area may inject. */
@Module({})
export class PlatformModule {
  static with(settings: Settings, log: Log): DynamicModule {
    const shared = [
      { provide: Settings, useValue: settings },
      { provide: Log, useValue: log },
      Database,
      Jobs,
      Mailer,
      RateLimits,
    ];
    return {
      module: PlatformModule,
      global: true,
      providers: [...shared, ShutdownDeadline],
      exports: shared,
    };
  }
}
