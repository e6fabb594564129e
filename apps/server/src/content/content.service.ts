import { Injectable } from "@nestjs/common";
import {
  type ContentItem,
  type ContentKind,
  type ContentQuery,
  type ContentSummary,
  idSchema,
  instantSchema,
  type Label,
  type Page,
  searchTerms,
  type Series,
} from "@savana/core";
import { z } from "zod";
import { readCursor, toPage } from "../http/paging";
import { notFound } from "../http/refusal";
import { ContentRepository } from "./content.repository";

const listCursorSchema = z.tuple([instantSchema, idSchema]);
const searchCursorSchema = z.tuple([z.int32(), idSchema]);

/** The same moment as the `listed_at` column. */
function listedAt(item: ContentSummary): string {
  return item.givenOn ? `${item.givenOn}T00:00:00Z` : item.publishedAt;
}

/** The published library. Drafts and unpublished items do not exist here. */
@Injectable()
export class ContentService {
  constructor(private readonly repository: ContentRepository) {}

  async list(query: ContentQuery): Promise<Page<ContentSummary>> {
    const rows = await this.repository.list(query, readCursor(query.cursor, listCursorSchema));
    return toPage(rows, query.limit, (item) => [listedAt(item), item.id]);
  }

  async search(text: string, query: ContentQuery): Promise<Page<ContentSummary>> {
    const terms = searchTerms(text);
    if (terms.length === 0) return { items: [], nextCursor: null };

    const after = readCursor(query.cursor, searchCursorSchema);
    const rows = await this.repository.search(terms, query, after);
    const { items, nextCursor } = toPage(rows, query.limit, (row) => [row.rank, row.id]);
    return { items: items.map(({ rank: _rank, ...item }) => item), nextCursor };
  }

  async item(id: string): Promise<ContentItem> {
    const item = await this.repository.item(id);
    if (!item) throw notFound();
    return item;
  }

  async topics(kind: ContentKind | undefined): Promise<Page<Label>> {
    return { items: await this.repository.topics(kind), nextCursor: null };
  }

  async series(id: string): Promise<Series> {
    const items = await this.repository.seriesItems(id);
    if (items.length === 0) throw notFound();
    return { ...(await this.repository.seriesHeading(id)), items };
  }
}
