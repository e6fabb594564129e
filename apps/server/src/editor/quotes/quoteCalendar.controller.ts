import { Body, Controller, Delete, Get, HttpCode, Post, Put, Query } from "@nestjs/common";
import {
  type EditorQuote,
  editorQuotePageSchema,
  editorQuoteSchema,
  type Page,
  type QuoteChange,
  quoteChangeSchema,
  type QuoteDays,
  quoteDaysSchema,
  type QuoteFields,
  quoteFieldsSchema,
  type QuoteImport,
  quoteImportSchema,
  type QuoteMonth,
  quoteMonthSchema,
} from "@savana/core";
import { Access } from "../../access/access";
import { Replies } from "../../http/openApi";
import { IdParam } from "../../http/validation";
import { LargeBody, MAX_TEXT_BYTES } from "../largeBodies";
import { QuoteCalendarRepository } from "./quoteCalendar.repository";

@Controller("editor/quotes")
@Access("editor")
export class QuoteCalendarController {
  constructor(private readonly calendar: QuoteCalendarRepository) {}

  @Get()
  @Replies(editorQuotePageSchema)
  async month(@Query({ schema: quoteMonthSchema }) query: QuoteMonth): Promise<Page<EditorQuote>> {
    return { items: await this.calendar.month(query.month), nextCursor: null };
  }

  @Post()
  @Replies(editorQuoteSchema)
  add(@Body({ schema: quoteFieldsSchema }) quote: QuoteFields): Promise<EditorQuote> {
    return this.calendar.add(quote);
  }

  @Put(":id")
  @HttpCode(204)
  save(
    @IdParam() id: string,
    @Body({ schema: quoteChangeSchema }) quote: QuoteChange,
  ): Promise<void> {
    return this.calendar.save(id, quote);
  }

  @Delete(":id")
  @HttpCode(204)
  delete(@IdParam() id: string): Promise<void> {
    return this.calendar.delete(id);
  }

  /** Which of these days have a quote. An import's preview asks before anything is saved. */
  @Post("taken-days")
  @HttpCode(200)
  @Replies(quoteDaysSchema)
  async takenDays(@Body({ schema: quoteDaysSchema }) { days }: QuoteDays): Promise<QuoteDays> {
    return { days: await this.calendar.takenDays(days) };
  }

  @Post("import")
  @LargeBody(MAX_TEXT_BYTES)
  @HttpCode(204)
  import(@Body({ schema: quoteImportSchema }) { quotes }: QuoteImport): Promise<void> {
    return this.calendar.addAll(quotes);
  }
}
