import { hash } from "node:crypto";
import type { onSendHookHandler } from "fastify";

/** Tags each JSON or HTML reply, so that a phone which has it already spends no data on it. */
export const tagText: onSendHookHandler = (request, reply, payload, done) => {
  if (request.method !== "GET" || reply.statusCode !== 200 || typeof payload !== "string") {
    done(null, payload);
    return;
  }
  const bytes = Buffer.from(payload);
  const tag = `W/"${hash("sha1", bytes, "base64url")}"`;
  void reply.header("etag", tag).header("cache-control", "private, no-cache");
  done(null, bytes);
};

export const answerUnchangedWith304: onSendHookHandler = (request, reply, payload, done) => {
  const isUnchanged =
    Buffer.isBuffer(payload) &&
    reply.hasHeader("etag") &&
    request.headers["if-none-match"]?.includes(String(reply.getHeader("etag")));
  if (isUnchanged) void reply.status(304);
  done(null, isUnchanged ? null : payload);
};
