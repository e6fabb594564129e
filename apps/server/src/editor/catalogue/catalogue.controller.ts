import { Body, Controller, Get, HttpCode, Patch, Query } from "@nestjs/common";
import {
  type CatalogueImport,
  catalogueImportSchema,
  type CatalogueItem,
  cataloguePageSchema,
  type EditorFilter,
  editorFilterSchema,
  type Page,
} from "@savana/core";
import { Access } from "../../access/access";
import { Replies } from "../../http/openApi";
import { ItemListRepository } from "../items/itemList.repository";
import { LargeBody, MAX_TEXT_BYTES } from "../largeBodies";
import { CatalogueService } from "./catalogue.service";

@Controller("editor/catalogue")
@Access("editor")
export class CatalogueController {
  constructor(
    private readonly list: ItemListRepository,
    private readonly catalogue: CatalogueService,
  ) {}

  /** Every item that matches, in one reply. */
  @Get()
  @Replies(cataloguePageSchema)
  async items(
    @Query({ schema: editorFilterSchema }) filter: EditorFilter,
  ): Promise<Page<CatalogueItem>> {
    return { items: await this.list.catalogue(filter), nextCursor: null };
  }

  @Patch()
  @LargeBody(MAX_TEXT_BYTES)
  @HttpCode(204)
  import(@Body({ schema: catalogueImportSchema }) { changes }: CatalogueImport): Promise<void> {
    return this.catalogue.import(changes);
  }
}
