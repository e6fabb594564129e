import type { IncomingMessage } from "node:http";
import send from "@fastify/send";
import type { FastifyReply } from "fastify";
import { notFound, Refusal } from "../http/refusal";
import { sendFilePart } from "./sendFilePart";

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

  // Audio is nearly all that the server sends, so it takes a leaner way than the library's stream.
  // Asked as HEAD, the library still works out the range and the headers.
  const isAudioBody = request.method === "GET" && key.endsWith(".mp3");
  const asked = { method: isAudioBody ? "HEAD" : request.method, headers: request.headers };
  const options = { root, cacheControl: false, etag: false };
  const result = await send(asked as IncomingMessage, key, options);
  if (result.type === "file") {
    const { statusCode, headers, metadata, stream } = result;
    void reply.status(statusCode).headers(headers).headers(caching);
    if (!isAudioBody || statusCode === 304) return reply.send(stream);
    const start = Number(headers["Content-Range"]?.match(/\d+/)?.[0] ?? 0);
    const end = start + Number(headers["Content-Length"]);
    return sendFilePart(reply, metadata.path, { start, end });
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
