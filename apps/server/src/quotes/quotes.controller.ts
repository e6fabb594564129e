import { Controller, Get, Query } from "@nestjs/common";
import {
  localDay,
  type Page,
  type Quote,
  quotePageSchema,
  type DateQuery,
  dateQuerySchema,
  quoteSchema,
} from "@savana/core";
import { Access } from "../access/access";
import { Replies } from "../http/openApi";
import { notFound } from "../http/refusal";
import { QuotesRepository } from "./quotes.repository";

function dayOf(query: DateQuery): string {
  return query.date ?? localDay(Date.now());
}

@Controller("quotes")
@Access("anyone")
export class QuotesController {
  constructor(private readonly quotes: QuotesRepository) {}

  @Get("today")
  @Replies(quoteSchema)
  async today(@Query({ schema: dateQuerySchema }) query: DateQuery): Promise<Quote> {
    const quote = await this.quotes.shownOn(dayOf(query));
    if (!quote) throw notFound();
    return quote;
  }

  @Get("upcoming")
  @Replies(quotePageSchema)
  async upcoming(@Query({ schema: dateQuerySchema }) query: DateQuery): Promise<Page<Quote>> {
    return { items: await this.quotes.upcoming(dayOf(query)), nextCursor: null };
  }
}
