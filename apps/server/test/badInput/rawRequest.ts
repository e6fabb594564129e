import { type IncomingMessage, request } from "node:http";
import { text } from "node:stream/consumers";
import type { Route } from "../support/servedRoutes";

export interface RawRequest extends Route {
  /** Fills the path's placeholder, exactly as given. */
  parameter: string;
  query: Record<string, unknown>;
  headers: Record<string, string>;
  /** A buffer goes as it is, and anything else as JSON. */
  body?: unknown;
}

export interface RawReply {
  status: number;
  type: string;
  text: string;
}

export function toUrlText(value: unknown): string {
  const written = typeof value === "string" ? value : (JSON.stringify(value) ?? "");
  // Through UTF-8 first, since half of a surrogate pair cannot be escaped.
  return encodeURIComponent(Buffer.from(written).toString());
}

/** Sends what `fetch` would tidy up or refuse. */
export async function sendRaw(serverUrl: string, raw: RawRequest): Promise<RawReply> {
  const query = Object.entries({ ...raw.query }).map((pair) => pair.map(toUrlText).join("="));
  const path = `${raw.path.replace(/:\w+|\*/g, () => raw.parameter)}?${query.join("&")}`;
  const body = Buffer.isBuffer(raw.body) ? raw.body : Buffer.from(JSON.stringify(raw.body) ?? "");
  const bodyHeaders = { "content-type": "application/json", "content-length": body.length };
  const headers = { ...(raw.body !== undefined && bodyHeaders), ...raw.headers };

  const reply = await new Promise<IncomingMessage>((resolve, reject) => {
    const options = { method: raw.method, path, headers };
    request(serverUrl, options, resolve).on("error", reject).end(body);
  });
  const type = reply.headers["content-type"] ?? "";
  return { status: reply.statusCode ?? 0, type, text: await text(reply) };
}
