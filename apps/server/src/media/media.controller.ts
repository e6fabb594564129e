import { Controller, Get, Param, Res } from "@nestjs/common";
import { fullSizeKey } from "@savana/core";
import type { FastifyReply } from "fastify";
import { Access } from "../access/access";
import { notFound } from "../http/refusal";
import { Settings } from "../platform/settings";
import { MediaRepository } from "./media.repository";
import { isMediaKey } from "./mediaFiles";
import { sendMedia } from "./sendMedia";
import { ensureSmallCover } from "./smallCover";

@Controller("media")
@Access("anyone")
export class MediaController {
  constructor(
    private readonly repository: MediaRepository,
    private readonly settings: Settings,
  ) {}

  @Get(":mediaKey")
  async file(@Param("mediaKey") key: string, @Res() reply: FastifyReply): Promise<void> {
    const sourceKey = fullSizeKey(key);
    if (!isMediaKey(sourceKey) || !(await this.repository.isPublished(sourceKey))) throw notFound();
    await ensureSmallCover(this.settings.mediaDirectory, key);
    await sendMedia(reply, this.settings.mediaDirectory, key);
  }
}
