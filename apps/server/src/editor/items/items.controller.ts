import { Body, Controller, Delete, Get, HttpCode, Patch, Post, Put, Query } from "@nestjs/common";
import {
  type BulkChange,
  bulkChangeSchema,
  type BulkResult,
  bulkResultSchema,
  type EditorItem,
  editorItemSchema,
  type EditorPage,
  editorPageSchema,
  type EditorQuery,
  editorQuerySchema,
  type ItemChange,
  itemChangeSchema,
  MAX_COVER_BYTES,
  type NewItem,
  newItemSchema,
} from "@savana/core";
import { Access } from "../../access/access";
import { Replies } from "../../http/openApi";
import { IdParam } from "../../http/validation";
import { LargeBody, MAX_TEXT_BYTES } from "../largeBodies";
import { BulkChanges } from "./bulkChanges";
import { ItemsService } from "./items.service";
import { resizeCover } from "./resizeCover";

@Controller("editor/content")
@Access("editor")
export class ItemsController {
  constructor(
    private readonly items: ItemsService,
    private readonly bulkChanges: BulkChanges,
  ) {}

  @Get()
  @Replies(editorPageSchema)
  list(@Query({ schema: editorQuerySchema }) query: EditorQuery): Promise<EditorPage> {
    return this.items.list(query);
  }

  @Get(":id")
  @Replies(editorItemSchema)
  item(@IdParam() id: string): Promise<EditorItem> {
    return this.items.item(id);
  }

  @Post()
  @LargeBody(MAX_TEXT_BYTES)
  @Replies(editorItemSchema)
  create(@Body({ schema: newItemSchema }) item: NewItem): Promise<EditorItem> {
    return this.items.create(item);
  }

  @Patch(":id")
  @LargeBody(MAX_TEXT_BYTES)
  @Replies(editorItemSchema)
  update(
    @IdParam() id: string,
    @Body({ schema: itemChangeSchema }) change: ItemChange,
  ): Promise<EditorItem> {
    return this.items.update(id, change);
  }

  @Patch()
  @Replies(bulkResultSchema)
  updateMany(@Body({ schema: bulkChangeSchema }) change: BulkChange): Promise<BulkResult> {
    return this.bulkChanges.apply(change);
  }

  @Delete(":id")
  @HttpCode(204)
  delete(@IdParam() id: string): Promise<void> {
    return this.items.delete(id);
  }

  /** The body is the picture's bytes. */
  @Put(":id/cover")
  @LargeBody(MAX_COVER_BYTES)
  @HttpCode(204)
  async setCover(@IdParam() id: string, @Body() picture: unknown): Promise<void> {
    await this.items.setCover(id, await resizeCover(picture));
  }

  @Delete(":id/cover")
  @HttpCode(204)
  removeCover(@IdParam() id: string): Promise<void> {
    return this.items.setCover(id, null);
  }
}
