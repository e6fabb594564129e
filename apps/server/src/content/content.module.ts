import { Module, type NestModule } from "@nestjs/common";
import { HttpAdapterHost } from "@nestjs/core";
import type { FastifyInstance } from "fastify";
import { ContentController } from "./content.controller";
import { ContentRepository } from "./content.repository";
import { ContentService } from "./content.service";
import { LibraryCache } from "./libraryCache";

@Module({
  controllers: [ContentController],
  providers: [ContentRepository, ContentService, LibraryCache],
  exports: [ContentService],
})
export class ContentModule implements NestModule {
  constructor(
    private readonly host: HttpAdapterHost,
    private readonly cache: LibraryCache,
  ) {}

  /** Nest calls this before it registers any route. */
  configure(): void {
    this.cache.serve(this.host.httpAdapter.getInstance<FastifyInstance>());
  }
}
