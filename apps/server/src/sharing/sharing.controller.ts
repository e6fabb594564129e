import { Controller, Get, Param, Query, Res } from "@nestjs/common";
import { ApiExcludeController } from "@nestjs/swagger";
import {
  type ContentItem,
  idSchema,
  isAudioKind,
  type TalkPageQuery,
  talkPageQuerySchema,
} from "@savana/core";
import type { FastifyReply } from "fastify";
import { Access } from "../access/access";
import { ContentService } from "../content/content.service";
import { Refusal } from "../http/refusal";
import { IdParam } from "../http/validation";
import { HTML_TYPE } from "../http/webPage";
import { Settings } from "../platform/settings";
import { readScenePicture } from "./scenePicture";
import { missingTalkPage, talkPage } from "./talkPages";

/** Where a shared link leads, for people with the app and without it. */
@Controller("talk")
@Access("anyone")
@ApiExcludeController()
export class SharingController {
  constructor(
    private readonly content: ContentService,
    private readonly settings: Settings,
  ) {}

  @Get(":id")
  async page(
    @Param("id") id: string,
    @Query({ schema: talkPageQuerySchema }) query: TalkPageQuery,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    const talk = await this.findTalk(id);
    const page = talk
      ? talkPage(talk, query, this.settings.publicUrl)
      : missingTalkPage(query.lang);
    await reply
      .status(talk ? 200 : 404)
      .type(HTML_TYPE)
      .send(page);
  }

  @Get(":id/scene.png")
  async scene(@IdParam() id: string, @Res() reply: FastifyReply): Promise<void> {
    const picture = await readScenePicture(id);
    await reply.type("image/png").header("cache-control", "public, max-age=604800").send(picture);
  }

  /** A person reads the answer, so a link that was cut short gets a page and not a JSON error. */
  private async findTalk(id: string): Promise<ContentItem | null> {
    if (!idSchema.safeParse(id).success) return null;
    const item = await this.content.item(id).catch((error: unknown) => {
      if (error instanceof Refusal && error.status === 404) return null;
      throw error;
    });
    return item && isAudioKind(item.kind) ? item : null;
  }
}
