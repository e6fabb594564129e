import { Module, type NestModule } from "@nestjs/common";
import { HttpAdapterHost } from "@nestjs/core";
import type { FastifyInstance } from "fastify";
import { AccessService } from "../access/access.service";
import { ConsoleController } from "./console.controller";
import { HousekeepingJob } from "./housekeeping.job";
import { BulkChanges } from "./items/bulkChanges";
import { ItemFiles } from "./items/itemFiles";
import { ItemsController } from "./items/items.controller";
import { ItemsRepository } from "./items/items.repository";
import { ItemsService } from "./items/items.service";
import { acceptLargeBodies } from "./largeBodies";
import { MembersController } from "./members/members.controller";
import { MembersRepository } from "./members/members.repository";
import { NamesController } from "./names/names.controller";
import { NamesRepository } from "./names/names.repository";
import { PreviewLinks } from "./previews/previewLinks";
import { PreviewsController } from "./previews/previews.controller";
import { QuoteCalendarController } from "./quotes/quoteCalendar.controller";
import { QuoteCalendarRepository } from "./quotes/quoteCalendar.repository";
import { Conversions } from "./recordings/conversions";
import { RecordingsController } from "./recordings/recordings.controller";
import { RecordingsRepository } from "./recordings/recordings.repository";
import { RecordingsService } from "./recordings/recordings.service";
import { SmallCopies } from "./recordings/smallCopies";
import { Uploads } from "./recordings/uploads";

@Module({
  controllers: [
    ConsoleController,
    ItemsController,
    MembersController,
    NamesController,
    PreviewsController,
    QuoteCalendarController,
    RecordingsController,
  ],
  providers: [
    BulkChanges,
    Conversions,
    HousekeepingJob,
    ItemFiles,
    ItemsRepository,
    ItemsService,
    MembersRepository,
    NamesRepository,
    PreviewLinks,
    QuoteCalendarRepository,
    RecordingsRepository,
    RecordingsService,
    SmallCopies,
    Uploads,
  ],
})
export class EditorModule implements NestModule {
  constructor(
    private readonly host: HttpAdapterHost,
    private readonly access: AccessService,
  ) {}

  /** Nest calls this before it registers any route. */
  configure(): void {
    acceptLargeBodies(this.host.httpAdapter.getInstance<FastifyInstance>(), this.access);
  }
}
