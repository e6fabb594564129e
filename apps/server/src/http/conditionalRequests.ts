import { hash } from "node:crypto";
import type { onSendHookHandler } from "fastify";

/** Tags each JSON or HTML reply, so that a phone which has it already spends no data on it. */
export const answerUnchangedWith304: onSendHookHandler = (request, reply, payload, done) => {
  if (request.method !== "GET" || reply.statusCode !== 200 || typeof payload !== "string") {
    done(null, payload);
    return;
  }
  const tag = `W/"${hash("sha1", payload, "base64url")}"`;
  void reply.header("etag", tag).header("cache-control", "private, no-cache");
  const isUnchanged = request.headers["if-none-match"]?.includes(tag);
  if (isUnchanged) void reply.status(304);
  done(null, isUnchanged ? null : payload);
};
