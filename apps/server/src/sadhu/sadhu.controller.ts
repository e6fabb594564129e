import { Controller, Get } from "@nestjs/common";
import { type SadhuCounts, sadhuCountsSchema } from "@savana/core";
import { LRUCache } from "lru-cache";
import { Access } from "../access/access";
import { Replies } from "../http/openApi";
import { IdParam } from "../http/validation";
import { SadhuRepository } from "./sadhu.repository";

@Controller("content/:id/sadhu")
@Access("anyone")
export class SadhuController {
  /** Counting reads all of a talk's marks, so it is done at most once a minute for each talk. */
  private readonly recentCounts = new LRUCache<string, SadhuCounts>({
    max: 1000,
    ttl: 60_000,
    fetchMethod: (itemId) => this.repository.count(itemId),
  });

  constructor(private readonly repository: SadhuRepository) {}

  @Get()
  @Replies(sadhuCountsSchema)
  counts(@IdParam() itemId: string): Promise<SadhuCounts> {
    return this.recentCounts.forceFetch(itemId);
  }
}
