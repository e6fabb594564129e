import { Module } from "@nestjs/common";
import { AboutController } from "./about.controller";
import { AppLinksController } from "./appLinks.controller";

@Module({ controllers: [AboutController, AppLinksController] })
export class AboutModule {}
