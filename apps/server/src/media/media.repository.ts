import { Injectable } from "@nestjs/common";
import { Database } from "../database/database";
import { prepared } from "../database/sql";

const PUBLISHED_ITEM_WITH_FILE = prepared(`
  SELECT id FROM content_items WHERE (media_key = $1 OR cover_key = $1) AND status = 'published' LIMIT 1`);

const PUBLISHED_PART_OF_SERIES_WITH_COVER = prepared(`
  SELECT item.id FROM series JOIN content_items item ON item.series_id = series.id
  WHERE series.cover_key = $1 AND item.status = 'published' LIMIT 1`);

@Injectable()
export class MediaRepository {
  constructor(private readonly database: Database) {}

  /** Whether the key belongs to a published item, or to a series that has one. */
  async isPublished(key: string): Promise<boolean> {
    const item =
      (await this.database.firstRow(PUBLISHED_ITEM_WITH_FILE, [key])) ??
      (await this.database.firstRow(PUBLISHED_PART_OF_SERIES_WITH_COVER, [key]));
    return item !== undefined;
  }
}
