import { Module } from "@nestjs/common";
import { MilestoneRepository } from "./milestone.repository";
import { MilestoneService } from "./milestone.service";
import { PullRepository } from "./pull.repository";
import { PushRepository } from "./push.repository";
import { SyncController } from "./sync.controller";
import { SyncService } from "./sync.service";

@Module({
  controllers: [SyncController],
  providers: [MilestoneRepository, MilestoneService, PullRepository, PushRepository, SyncService],
})
export class SyncModule {}
