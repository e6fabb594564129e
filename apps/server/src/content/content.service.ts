import { Injectable, type OnApplicationBootstrap } from "@nestjs/common";
import type { ContentItem, SearchResults, Series } from "@savana/core";
import { Database } from "../database/database";
import { notFound } from "../http/refusal";
import { ContentRepository } from "./content.repository";
import { SearchRepository } from "./search.repository";
import { refreshSearchKeys } from "./searchIndex";
import { refreshStaleSearchKeys } from "./staleSearchKeys";

@Injectable()
export class ContentService implements OnApplicationBootstrap {
  constructor(
    private readonly database: Database,
    private readonly repository: ContentRepository,
    private readonly searches: SearchRepository,
  ) {}

  onApplicationBootstrap(): Promise<void> {
    return refreshStaleSearchKeys(this.database, "content_items", refreshSearchKeys);
  }

  async search(query: string): Promise<SearchResults> {
    const groups = await this.searches.groups(query);
    return { groups, nearMatches: groups.length > 0 ? [] : await this.searches.nearMatches(query) };
  }

  async item(id: string): Promise<ContentItem> {
    const item = await this.repository.item(id);
    if (!item) throw notFound();
    return item;
  }

  async series(id: string): Promise<Series> {
    const items = await this.repository.seriesItems(id);
    if (items.length === 0) throw notFound();
    return { ...(await this.repository.seriesHeading(id)), items };
  }
}
