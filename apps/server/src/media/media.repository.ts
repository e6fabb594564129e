import { Injectable } from "@nestjs/common";
import { Database } from "../database/database";

@Injectable()
export class MediaRepository {
  constructor(private readonly database: Database) {}

  async isPublished(key: string): Promise<boolean> {
    const owner = await this.database.firstRow(
      `SELECT 1 FROM content_items WHERE (media_key = $1 OR cover_key = $1) AND status = 'published'`,
      [key],
    );
    return owner !== undefined;
  }
}
