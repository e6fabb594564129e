import { Controller, Get, Query } from "@nestjs/common";
import {
  type ContentItem,
  contentItemSchema,
  contentPageSchema,
  type ContentQuery,
  contentQuerySchema,
  type ContentSummary,
  type Label,
  type Page,
  type Series,
  seriesSchema,
  topicPageSchema,
  type TopicsQuery,
  topicsQuerySchema,
} from "@savana/core";
import { Access } from "../access/access";
import { IdParam } from "../http/idParam";
import { Replies } from "../http/openApi";
import { ContentService } from "./content.service";
import { CachedWithLibrary } from "./libraryCache";

@Controller()
@Access("anyone")
export class ContentController {
  constructor(private readonly content: ContentService) {}

  @Get("content")
  @CachedWithLibrary()
  @Replies(contentPageSchema)
  list(@Query({ schema: contentQuerySchema }) query: ContentQuery): Promise<Page<ContentSummary>> {
    return query.q ? this.content.search(query.q, query) : this.content.list(query);
  }

  @Get("content/:id")
  @CachedWithLibrary()
  @Replies(contentItemSchema)
  item(@IdParam() id: string): Promise<ContentItem> {
    return this.content.item(id);
  }

  @Get("topics")
  @CachedWithLibrary()
  @Replies(topicPageSchema)
  topics(@Query({ schema: topicsQuerySchema }) query: TopicsQuery): Promise<Page<Label>> {
    return this.content.topics(query.kind);
  }

  @Get("series/:id")
  @CachedWithLibrary()
  @Replies(seriesSchema)
  series(@IdParam() id: string): Promise<Series> {
    return this.content.series(id);
  }
}
