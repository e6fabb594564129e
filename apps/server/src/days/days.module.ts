import { Module } from "@nestjs/common";
import { DaysController, EditorDaysController } from "./days.controller";
import { DaysRepository } from "./days.repository";

@Module({ controllers: [DaysController, EditorDaysController], providers: [DaysRepository] })
export class DaysModule {}
