import { type DynamicModule, Module } from "@nestjs/common";
import { AboutModule } from "./about/about.module";
import { AccessModule } from "./access/access.module";
import { AccountsModule } from "./accounts/accounts.module";
import { CommunityModule } from "./community/community.module";
import { ContentModule } from "./content/content.module";
import { CrashesModule } from "./crashes/crashes.module";
import { DaysModule } from "./days/days.module";
import { EditorModule } from "./editor/editor.module";
import { HealthController } from "./health/health.controller";
import { MediaModule } from "./media/media.module";
import type { Log } from "./platform/log";
import { PlatformModule } from "./platform/platform.module";
import type { Settings } from "./platform/settings";
import { QuotesModule } from "./quotes/quotes.module";
import { SadhuModule } from "./sadhu/sadhu.module";
import { SharingModule } from "./sharing/sharing.module";
import { SyncModule } from "./sync/sync.module";

@Module({
  imports: [
    AboutModule,
    AccessModule,
    AccountsModule,
    CommunityModule,
    ContentModule,
    CrashesModule,
    DaysModule,
    EditorModule,
    MediaModule,
    QuotesModule,
    SadhuModule,
    SharingModule,
    SyncModule,
  ],
  controllers: [HealthController],
})
export class AppModule {
  static with(settings: Settings, log: Log): DynamicModule {
    return { module: AppModule, imports: [PlatformModule.with(settings, log)] };
  }
}
