import { Controller, Get, Param, Query, Res } from "@nestjs/common";
import type { FastifyReply } from "fastify";
import { Access } from "../../access/access";
import { notFound } from "../../http/refusal";
import { sendMedia } from "../../media/sendMedia";
import { Settings } from "../../platform/settings";
import { PreviewLinks, type PreviewPass, previewPassSchema } from "./previewLinks";

@Controller("previews")
@Access("anyone")
export class PreviewsController {
  constructor(
    private readonly links: PreviewLinks,
    private readonly settings: Settings,
  ) {}

  @Get(":mediaKey")
  async file(
    @Param("mediaKey") key: string,
    @Query({ schema: previewPassSchema }) pass: PreviewPass,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    if (!this.links.admits(key, pass)) throw notFound();
    await sendMedia(reply, this.settings.mediaDirectory, key);
  }
}
