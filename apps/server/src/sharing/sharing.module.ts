import { Module } from "@nestjs/common";
import { ContentModule } from "../content/content.module";
import { SharingController } from "./sharing.controller";

@Module({ imports: [ContentModule], controllers: [SharingController] })
export class SharingModule {}
