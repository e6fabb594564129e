import send from "@fastify/send";
import { Controller, Get, Param, Res } from "@nestjs/common";
import { ApiExcludeController } from "@nestjs/swagger";
import type { FastifyReply } from "fastify";
import { Access } from "../access/access";
import { notFound } from "../http/refusal";
import { CONSOLE_DIRECTORY } from "../paths";

async function sendBuiltFile(reply: FastifyReply, file: string, caching: string): Promise<void> {
  // With an ETag here, @fastify/etag could answer 304 and leave the file's stream open.
  const options = { root: CONSOLE_DIRECTORY, etag: false, lastModified: false };
  const result = await send(reply.request.raw, file, options);
  if (result.type !== "file") throw notFound();
  await reply
    .status(result.statusCode)
    .headers(result.headers)
    .header("cache-control", caching)
    .send(result.stream);
}

/** The console's built files. They hold no data: all of that is behind the /editor routes. */
@Controller("console")
@Access("anyone")
@ApiExcludeController()
export class ConsoleController {
  /** An asset's name holds a hash of its content. */
  @Get("assets/:name")
  asset(@Param("name") name: string, @Res() reply: FastifyReply): Promise<void> {
    const file = `assets/${encodeURIComponent(name)}`;
    return sendBuiltFile(reply, file, "public, max-age=31536000, immutable");
  }

  @Get(["", "*"])
  page(@Res() reply: FastifyReply): Promise<void> {
    return sendBuiltFile(reply, "index.html", "no-cache");
  }
}
