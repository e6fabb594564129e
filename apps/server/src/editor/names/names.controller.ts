import { Body, Controller, Get, HttpCode, Post, Put } from "@nestjs/common";
import {
  type LabelChange,
  labelChangeSchema,
  type LabelMerge,
  labelMergeSchema,
  type Names,
  namesSchema,
} from "@savana/core";
import { Access } from "../../access/access";
import { Replies } from "../../http/openApi";
import { ItemListRepository } from "../items/itemList.repository";
import { PreviewLinks } from "../previews/previewLinks";
import { LabelsRepository } from "./labels.repository";
import { SeriesRepository } from "./series.repository";

@Controller("editor")
@Access("editor")
export class NamesController {
  constructor(
    private readonly labels: LabelsRepository,
    private readonly series: SeriesRepository,
    private readonly items: ItemListRepository,
    private readonly previews: PreviewLinks,
  ) {}

  @Get("names")
  @Replies(namesSchema)
  async names(): Promise<Names> {
    const series = (await this.series.all()).map((each) => ({
      ...each,
      coverUrl: each.coverKey && this.previews.linkTo(each.coverKey),
    }));
    return { labels: await this.labels.all(), series, years: await this.items.years() };
  }

  @Put("labels")
  @HttpCode(204)
  saveLabel(@Body({ schema: labelChangeSchema }) label: LabelChange): Promise<void> {
    return this.labels.save(label);
  }

  @Post("labels/merge")
  @HttpCode(204)
  mergeLabels(@Body({ schema: labelMergeSchema }) merge: LabelMerge): Promise<void> {
    return this.labels.merge(merge);
  }
}
