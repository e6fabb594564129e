import { Module } from "@nestjs/common";
import { MilestoneRepository } from "./milestone.repository";
import { MilestoneService } from "./milestone.service";
import { SeenEdits } from "./seenEdits";
import { DeletedAccountsController, SyncController } from "./sync.controller";
import { SyncRepository } from "./sync.repository";
import { SyncService } from "./sync.service";

@Module({
  controllers: [DeletedAccountsController, SyncController],
  providers: [MilestoneRepository, MilestoneService, SeenEdits, SyncRepository, SyncService],
})
export class SyncModule {}
