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

@Controller()
@Access("anyone")
export class ContentController {
  constructor(private readonly content: ContentService) {}

  @Get("content")
  @Replies(contentPageSchema)
  list(@Query({ schema: contentQuerySchema }) query: ContentQuery): Promise<Page<ContentSummary>> {
    return query.q ? this.content.search(query.q, query) : this.content.list(query);
  }

  @Get("content/:id")
  @Replies(contentItemSchema)
  item(@IdParam() id: string): Promise<ContentItem> {
    return this.content.item(id);
  }

  @Get("topics")
  @Replies(topicPageSchema)
  topics(@Query({ schema: topicsQuerySchema }) query: TopicsQuery): Promise<Page<Label>> {
    return this.content.topics(query.kind);
  }

  @Get("series/:id")
  @Replies(seriesSchema)
  series(@IdParam() id: string): Promise<Series> {
    return this.content.series(id);
  }
}
