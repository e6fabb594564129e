import send from "@fastify/send";
import type { FastifyReply } from "fastify";
import { notFound, Refusal } from "../http/refusal";

// Private, so that no shared cache serves an item after it is unpublished.
const CACHE_CONTROL = "max-age=31536000, private, immutable";

/** The internal location in deploy/nginx.conf that maps to the media folder. */
const NGINX_LOCATION = "/stored-media/";

/** Answers with a media file, or the range of it that the request asks for. */
export async function sendMedia(reply: FastifyReply, root: string, key: string): Promise<void> {
  const { headers } = reply.request;
  // A key's bytes never change, so the key is the strong ETag that If-Range needs.
  const etag = `"${key}"`;
  const caching = { etag, "cache-control": CACHE_CONTROL };
  if (headers["if-none-match"]?.includes(etag)) {
    return reply.status(304).headers(caching).send();
  }

  // Books are streamed from here, because nginx ignores ranges on the files that it compresses.
  if (headers["x-sendfile-type"] === "X-Accel-Redirect" && !key.endsWith(".json")) {
    return reply.headers({ etag, "x-accel-redirect": NGINX_LOCATION + key }).send();
  }

  // @fastify/send does not know our ETag, and would take a matching If-Range for a stale one.
  if (headers["if-range"] === etag) delete headers["if-range"];
  const result = await send(reply.request.raw, key, { root, cacheControl: false, etag: false });
  if (result.type === "file") {
    return reply
      .status(result.statusCode)
      .headers({ ...result.headers, ...caching })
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
