import { Body, Controller, Delete, Get, HttpCode, Post, Put, Query } from "@nestjs/common";
import {
  type DateQuery,
  dateQuerySchema,
  type DayChange,
  dayChangeSchema,
  type DayFields,
  dayFieldsSchema,
  type EditorDay,
  editorDayPageSchema,
  idSchema,
  localDay,
  type MonasteryDay,
  monasteryDayPageSchema,
  type Page,
  type YearQuery,
  yearQuerySchema,
} from "@savana/core";
import { z } from "zod";
import { Access } from "../access/access";
import { Replies } from "../http/openApi";
import { IdParam } from "../http/validation";
import { DaysRepository } from "./days.repository";

@Controller("days")
@Access("anyone")
export class DaysController {
  constructor(private readonly days: DaysRepository) {}

  @Get()
  @Replies(monasteryDayPageSchema)
  async list(@Query({ schema: dateQuerySchema }) query: DateQuery): Promise<Page<MonasteryDay>> {
    return { items: await this.days.around(query.date ?? localDay(Date.now())), nextCursor: null };
  }
}

@Controller("editor/days")
@Access("editor")
export class EditorDaysController {
  constructor(private readonly days: DaysRepository) {}

  @Get()
  @Replies(editorDayPageSchema)
  async list(@Query({ schema: yearQuerySchema }) { year }: YearQuery): Promise<Page<EditorDay>> {
    return { items: await this.days.inYear(year), nextCursor: null };
  }

  @Post()
  @Replies(z.object({ id: idSchema }))
  add(@Body({ schema: dayFieldsSchema }) day: DayFields): Promise<{ id: string }> {
    return this.days.add(day);
  }

  @Put(":id")
  @HttpCode(204)
  save(@IdParam() id: string, @Body({ schema: dayChangeSchema }) day: DayChange): Promise<void> {
    return this.days.save(id, day);
  }

  @Delete(":id")
  @HttpCode(204)
  delete(@IdParam() id: string): Promise<void> {
    return this.days.delete(id);
  }
}
