import type { OutgoingHttpHeaders } from "node:http";
import { Injectable } from "@nestjs/common";
import { RouteConfig } from "@nestjs/platform-fastify";
import type { FastifyInstance, FastifyReply, FastifyRequest } from "fastify";
import { LRUCache } from "lru-cache";
import { Database } from "../database/database";
import { lookUpTogether } from "../database/lookUpTogether";

declare module "fastify" {
  interface FastifyContextConfig {
    isCachedWithLibrary?: boolean;
  }
  interface FastifyRequest {
    /** Where to keep the reply, if the cache did not have it. */
    missedCacheKey: string;
  }
}

interface KeptReply {
  headers: OutgoingHttpHeaders;
  /** A character for each byte. Dropped Buffers would pile up unseen by the garbage collector. */
  body: string;
}

const MOST_BYTES = 8 * 1024 * 1024;
const ENTRY_OVERHEAD_BYTES = 600;

const KEPT_HEADERS = ["cache-control", "content-type", "content-encoding", "etag", "vary"];

/** For a route that is open to anyone, and whose reply depends only on its address and the library. */
export function CachedWithLibrary(): MethodDecorator {
  return RouteConfig({ isCachedWithLibrary: true });
}

/**
 * Keeps finished replies until the library changes. Every request reads the library's version from
 * the database first, so a change made through any instance shows in the very next reply.
 */
@Injectable()
export class LibraryCache {
  private version?: string;
  private readonly replies = new LRUCache<string, KeptReply>({
    maxSize: MOST_BYTES,
    sizeCalculation: ({ body }, key) => body.length + key.length + ENTRY_OVERHEAD_BYTES,
  });

  private readonly findVersion = lookUpTogether<{ id: string; version: string }>(() =>
    this.database.rows("SELECT 'library' AS id, version FROM library_version"),
  );

  constructor(private readonly database: Database) {}

  /** Call it after compression is registered, so that replies are kept compressed. */
  serve(fastify: FastifyInstance): void {
    fastify.decorateRequest("missedCacheKey", "");
    fastify.addHook("onRoute", (route) => {
      if (!route.config?.isCachedWithLibrary || route.method !== "GET") return;
      route.preHandler = (request, reply, done) => {
        this.find(request).then((kept) => {
          if (kept) void reply.headers(kept.headers).send(Buffer.from(kept.body, "latin1"));
          else done();
        }, done);
      };
      route.onSend = [
        ...[route.onSend ?? []].flat(),
        (request, reply, payload, done) => {
          this.keep(request.missedCacheKey, reply, payload);
          done(null, payload);
        },
      ];
    });
  }

  private async find(request: FastifyRequest): Promise<KeptReply | undefined> {
    const library = await this.findVersion("library");
    if (library?.version !== this.version) this.replies.clear();
    this.version = library?.version;
    // The version is in the key too, for a reply that is still being made when the library changes.
    const key = [this.version, request.url, request.headers["accept-encoding"]].join("\n");
    const kept = this.replies.get(key);
    if (!kept) request.missedCacheKey = key;
    return kept;
  }

  private keep(key: string, reply: FastifyReply, payload: unknown): void {
    if (!key || reply.statusCode !== 200 || !Buffer.isBuffer(payload)) return;
    const names = KEPT_HEADERS.filter((name) => reply.hasHeader(name));
    const headers = Object.fromEntries(names.map((name) => [name, reply.getHeader(name)]));
    this.replies.set(key, { headers, body: payload.toString("latin1") });
  }
}
