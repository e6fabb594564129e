import { Controller, Get } from "@nestjs/common";
import { type SadhuCounts, sadhuCountsSchema } from "@savana/core";
import { Access } from "../access/access";
import { Replies } from "../http/openApi";
import { IdParam } from "../http/validation";
import { SadhuRepository } from "./sadhu.repository";

@Controller("content/:id/sadhu")
@Access("anyone")
export class SadhuController {
  constructor(private readonly repository: SadhuRepository) {}

  @Get()
  @Replies(sadhuCountsSchema)
  counts(@IdParam() itemId: string): Promise<SadhuCounts> {
    return this.repository.counts(itemId);
  }
}
