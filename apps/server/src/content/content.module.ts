import { Module } from "@nestjs/common";
import { ContentController } from "./content.controller";
import { ContentRepository } from "./content.repository";
import { ContentService } from "./content.service";
import { FacetsRepository } from "./facets.repository";
import { SearchRepository } from "./search.repository";

@Module({
  controllers: [ContentController],
  providers: [ContentRepository, ContentService, FacetsRepository, SearchRepository],
  exports: [ContentService],
})
export class ContentModule {}
