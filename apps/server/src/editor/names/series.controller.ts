import { Body, Controller, Delete, HttpCode, Post, Put } from "@nestjs/common";
import {
  idSchema,
  MAX_COVER_BYTES,
  type SeriesChange,
  seriesChangeSchema,
  type SeriesFields,
  seriesFieldsSchema,
} from "@savana/core";
import { z } from "zod";
import { Access } from "../../access/access";
import { Replies } from "../../http/openApi";
import { notFound } from "../../http/refusal";
import { IdParam } from "../../http/validation";
import { storeMedia } from "../../media/mediaFiles";
import { Settings } from "../../platform/settings";
import { ItemFiles } from "../items/itemFiles";
import { resizeCover } from "../items/resizeCover";
import { LargeBody } from "../largeBodies";
import { SeriesRepository } from "./series.repository";

@Controller("editor/series")
@Access("editor")
export class SeriesController {
  constructor(
    private readonly series: SeriesRepository,
    private readonly files: ItemFiles,
    private readonly settings: Settings,
  ) {}

  @Post()
  @Replies(z.object({ id: idSchema }))
  add(@Body({ schema: seriesFieldsSchema }) fields: SeriesFields): Promise<{ id: string }> {
    return this.series.add(fields);
  }

  @Put(":id")
  @HttpCode(204)
  save(
    @IdParam() id: string,
    @Body({ schema: seriesChangeSchema }) change: SeriesChange,
  ): Promise<void> {
    return this.series.save(id, change);
  }

  @Delete(":id")
  @HttpCode(204)
  async delete(@IdParam() id: string): Promise<void> {
    const deleted = await this.series.deleteEmpty(id);
    if (deleted) await this.files.removeUnused({ mediaKey: null, coverKey: deleted.coverKey });
  }

  /** The body is the picture's bytes. */
  @Put(":id/cover")
  @LargeBody(MAX_COVER_BYTES)
  @HttpCode(204)
  async setCover(@IdParam() id: string, @Body() picture: unknown): Promise<void> {
    const file = await storeMedia(this.settings.mediaDirectory, "jpg", await resizeCover(picture));
    await this.replaceCover(id, file.key);
  }

  @Delete(":id/cover")
  @HttpCode(204)
  removeCover(@IdParam() id: string): Promise<void> {
    return this.replaceCover(id, null);
  }

  private async replaceCover(id: string, coverKey: string | null): Promise<void> {
    const replaced = await this.series.replaceCover(id, coverKey);
    const unusedKey = replaced ? replaced.coverKey : coverKey;
    await this.files.removeUnused({ mediaKey: null, coverKey: unusedKey });
    if (!replaced) throw notFound();
  }
}
