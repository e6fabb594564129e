import { Body, Controller, Get, HttpCode, Post, Put } from "@nestjs/common";
import {
  idSchema,
  type LabelChange,
  labelChangeSchema,
  type Names,
  namesSchema,
  type SeriesChange,
  seriesChangeSchema,
  type SeriesFields,
  seriesFieldsSchema,
} from "@savana/core";
import { z } from "zod";
import { Access } from "../../access/access";
import { IdParam } from "../../http/idParam";
import { Replies } from "../../http/openApi";
import { NamesRepository } from "./names.repository";

/** Speakers, topics and series. */
@Controller("editor")
@Access("editor")
export class NamesController {
  constructor(private readonly repository: NamesRepository) {}

  @Get("names")
  @Replies(namesSchema)
  async names(): Promise<Names> {
    return { labels: await this.repository.labels(), series: await this.repository.series() };
  }

  @Put("labels")
  @HttpCode(204)
  saveLabel(@Body({ schema: labelChangeSchema }) label: LabelChange): Promise<void> {
    return this.repository.saveLabel(label);
  }

  @Post("series")
  @Replies(z.object({ id: idSchema }))
  addSeries(@Body({ schema: seriesFieldsSchema }) series: SeriesFields): Promise<{ id: string }> {
    return this.repository.addSeries(series);
  }

  @Put("series/:id")
  @HttpCode(204)
  saveSeries(
    @IdParam() id: string,
    @Body({ schema: seriesChangeSchema }) series: SeriesChange,
  ): Promise<void> {
    return this.repository.saveSeries(id, series);
  }
}
