import { Injectable } from "@nestjs/common";
import { Database } from "../database/database";
import { anyOfIds, lookUpTogether } from "../database/lookUpTogether";

@Injectable()
export class MediaRepository {
  private readonly findPublished = lookUpTogether((keys) =>
    this.database.rows<{ id: string }>(
      `SELECT unnest(ARRAY[media_key, cover_key]) AS id FROM content_items
       WHERE (media_key = ${anyOfIds("text")} OR cover_key = ${anyOfIds("text")})
         AND status = 'published'`,
      [keys],
    ),
  );

  constructor(private readonly database: Database) {}

  async isPublished(key: string): Promise<boolean> {
    return (await this.findPublished(key)) !== undefined;
  }
}
