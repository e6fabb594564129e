import { Injectable } from "@nestjs/common";
import { Database } from "../database/database";

@Injectable()
export class MediaRepository {
  constructor(private readonly database: Database) {}

  async isPublished(key: string): Promise<boolean> {
    const item = await this.database.firstRow(
      `SELECT id FROM content_items
       WHERE (media_key = $1 OR cover_key = $1) AND status = 'published' LIMIT 1`,
      [key],
    );
    return item !== undefined;
  }
}
