import { Injectable } from "@nestjs/common";
import { Database } from "../database/database";

@Injectable()
export class MediaRepository {
  constructor(private readonly database: Database) {}

  /** Whether the key belongs to a published item, or to a series that has one. */
  async isPublished(key: string): Promise<boolean> {
    const item = await this.database.firstRow(
      `SELECT id FROM content_items
       WHERE (media_key = $1 OR cover_key = $1) AND status = 'published'
       UNION ALL
       SELECT item.id FROM series JOIN content_items item ON item.series_id = series.id
       WHERE series.cover_key = $1 AND item.status = 'published'
       LIMIT 1`,
      [key],
    );
    return item !== undefined;
  }
}
