import send from "@fastify/send";
import type { FastifyReply } from "fastify";
import { notFound, Refusal } from "../http/refusal";

// Four times Node's default: a typical range then takes one read.
const READ_BYTES = 256 * 1024;

/** Answers with a media file, or the range of it that the request asks for. */
export async function sendMedia(reply: FastifyReply, root: string, key: string): Promise<void> {
  const request = reply.request.raw;
  // A key's bytes never change, so the key is the strong tag that If-Range needs. The library's
  // own tag is weak. Caching is private, so that no shared cache serves an unpublished item.
  const caching = { etag: `"${key}"`, "cache-control": "private, max-age=31536000, immutable" };
  if (request.headers["if-none-match"]?.includes(caching.etag)) {
    return reply.status(304).headers(caching).send();
  }
  if (request.headers["if-range"] === caching.etag) delete request.headers["if-range"];

  const options = { root, highWaterMark: READ_BYTES, cacheControl: false, etag: false };
  const result = await send(request, key, options);
  if (result.type === "file") {
    return reply
      .status(result.statusCode)
      .headers(result.headers)
      .headers(caching)
      .send(result.stream);
  }
  if (result.statusCode === 416) {
    void reply.header("content-range", result.headers["Content-Range"]);
    throw new Refusal(416, { code: "bad_range", message: "The range is outside the file." });
  }
  if (result.statusCode === 412) {
    throw new Refusal(412, { code: "changed", message: "The file is not the one expected." });
  }
  throw result.type === "error" && result.statusCode >= 500 ? result.metadata.error : notFound();
}
