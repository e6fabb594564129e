import { Module, type NestModule } from "@nestjs/common";
import { HttpAdapterHost } from "@nestjs/core";
import type { FastifyInstance } from "fastify";
import { AccessService } from "../access/access.service";
import { CatalogueController } from "./catalogue/catalogue.controller";
import { CatalogueService } from "./catalogue/catalogue.service";
import { ConsoleController } from "./console.controller";
import { HousekeepingJob } from "./housekeeping.job";
import { BulkChanges } from "./items/bulkChanges";
import { ItemFiles } from "./items/itemFiles";
import { ItemListRepository } from "./items/itemList.repository";
import { ItemsController } from "./items/items.controller";
import { ItemsRepository } from "./items/items.repository";
import { ItemsService } from "./items/items.service";
import { ScheduledPublishingJob } from "./items/scheduledPublishing.job";
import { acceptLargeBodies } from "./largeBodies";
import { MembersController } from "./members/members.controller";
import { MembersRepository } from "./members/members.repository";
import { LabelsRepository } from "./names/labels.repository";
import { NamesController } from "./names/names.controller";
import { SeriesController } from "./names/series.controller";
import { SeriesRepository } from "./names/series.repository";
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
    CatalogueController,
    ConsoleController,
    ItemsController,
    MembersController,
    NamesController,
    PreviewsController,
    QuoteCalendarController,
    RecordingsController,
    SeriesController,
  ],
  providers: [
    BulkChanges,
    CatalogueService,
    Conversions,
    HousekeepingJob,
    ItemFiles,
    ItemListRepository,
    ItemsRepository,
    ItemsService,
    LabelsRepository,
    MembersRepository,
    PreviewLinks,
    QuoteCalendarRepository,
    RecordingsRepository,
    RecordingsService,
    ScheduledPublishingJob,
    SeriesRepository,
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
