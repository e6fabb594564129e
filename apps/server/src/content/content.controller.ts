import { Controller, Get, Query } from "@nestjs/common";
import {
  type ContentCount,
  contentCountSchema,
  type ContentFilter,
  contentFilterSchema,
  type ContentIds,
  contentIdsSchema,
  type ContentItem,
  contentItemSchema,
  contentPageSchema,
  type ContentQuery,
  contentQuerySchema,
  type ContentSummary,
  type Facets,
  facetsSchema,
  type Page,
  type SearchQuery,
  searchQuerySchema,
  type SearchResults,
  searchResultsSchema,
  type Series,
  seriesSchema,
  type Topic,
  topicPageSchema,
} from "@savana/core";
import { Access } from "../access/access";
import { Replies } from "../http/openApi";
import { IdParam } from "../http/validation";
import { ContentRepository } from "./content.repository";
import { ContentService } from "./content.service";
import { FacetsRepository } from "./facets.repository";
import { CachedWithLibrary } from "./libraryCache";

@Controller()
@Access("anyone")
export class ContentController {
  constructor(
    private readonly content: ContentService,
    private readonly repository: ContentRepository,
    private readonly facetsRepository: FacetsRepository,
  ) {}

  @Get("content")
  @CachedWithLibrary()
  @Replies(contentPageSchema)
  list(@Query({ schema: contentQuerySchema }) query: ContentQuery): Promise<Page<ContentSummary>> {
    return this.repository.page(query);
  }

  @Get("content-count")
  @CachedWithLibrary()
  @Replies(contentCountSchema)
  count(@Query({ schema: contentFilterSchema }) filter: ContentFilter): Promise<ContentCount> {
    return this.repository.count(filter);
  }

  /** With these a phone works out what is unheard, and never tells the server what it has heard. */
  @Get("content-ids")
  @CachedWithLibrary()
  @Replies(contentIdsSchema)
  ids(@Query({ schema: contentFilterSchema }) filter: ContentFilter): Promise<ContentIds> {
    return this.repository.ids(filter);
  }

  @Get("content-facets")
  @CachedWithLibrary()
  @Replies(facetsSchema)
  facets(@Query({ schema: contentFilterSchema }) filter: ContentFilter): Promise<Facets> {
    return this.facetsRepository.all(filter);
  }

  @Get("content-search")
  @CachedWithLibrary()
  @Replies(searchResultsSchema)
  search(@Query({ schema: searchQuerySchema }) query: SearchQuery): Promise<SearchResults> {
    return this.content.search(query.q);
  }

  @Get("content/:id")
  @Replies(contentItemSchema)
  item(@IdParam() id: string): Promise<ContentItem> {
    return this.content.item(id);
  }

  @Get("topics")
  @CachedWithLibrary()
  @Replies(topicPageSchema)
  async topics(
    @Query({ schema: contentFilterSchema }) filter: ContentFilter,
  ): Promise<Page<Topic>> {
    return { items: await this.facetsRepository.topics(filter), nextCursor: null };
  }

  @Get("series/:id")
  @CachedWithLibrary()
  @Replies(seriesSchema)
  series(@IdParam() id: string): Promise<Series> {
    return this.content.series(id);
  }
}
