import { Controller, Get, Param, Res } from "@nestjs/common";
import type { FastifyReply } from "fastify";
import { Access } from "../access/access";
import { notFound } from "../http/refusal";
import { Settings } from "../platform/settings";
import { MediaRepository } from "./media.repository";
import { isMediaKey } from "./mediaFiles";
import { sendMedia } from "./sendMedia";

@Controller("media")
@Access("anyone")
export class MediaController {
  constructor(
    private readonly repository: MediaRepository,
    private readonly settings: Settings,
  ) {}

  @Get(":mediaKey")
  async file(@Param("mediaKey") key: string, @Res() reply: FastifyReply): Promise<void> {
    if (!isMediaKey(key) || !(await this.repository.isPublished(key))) throw notFound();
    await sendMedia(reply, this.settings.mediaDirectory, key);
  }
}
