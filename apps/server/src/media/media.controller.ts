import { existsSync } from "node:fs";
import path from "node:path";
import { Controller, Get, Param, Res } from "@nestjs/common";
import { fullSizeKey } from "@savana/core";
import type { FastifyReply } from "fastify";
import { Access } from "../access/access";
import { notFound } from "../http/refusal";
import { Log } from "../platform/log";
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
    private readonly log: Log,
  ) {}

  @Get(":mediaKey")
  async file(@Param("mediaKey") key: string, @Res() reply: FastifyReply): Promise<void> {
    const sourceKey = fullSizeKey(key);
    if (!isMediaKey(sourceKey) || !(await this.repository.isPublished(sourceKey))) throw notFound();
    const { mediaDirectory } = this.settings;
    await ensureSmallCover(mediaDirectory, key);
    if (!existsSync(path.join(mediaDirectory, key))) {
      this.log.error("A published item's file is missing", undefined, { key });
      throw notFound();
    }
    await sendMedia(reply, mediaDirectory, key);
  }
}
