import {
  type CallHandler,
  type ExecutionContext,
  Injectable,
  type NestInterceptor,
  UseInterceptors,
} from "@nestjs/common";
import type { FastifyReply } from "fastify";
import { LRUCache } from "lru-cache";
import { map, type Observable, of, tap } from "rxjs";
import { Database } from "../database/database";
import { prepared } from "../database/sql";

const MAX_CACHED_BYTES = 8_000_000;
const LIBRARY_VERSION = prepared("SELECT version FROM library_version");

/**
 * Caches replies by URL and library version. Every request reads the version from the database, so
 * a change made through any instance shows in the next reply.
 */
@Injectable()
class LibraryCache implements NestInterceptor<object, Buffer> {
  private readonly replies = new LRUCache<string, Buffer>({
    maxSize: MAX_CACHED_BYTES,
    sizeCalculation: (json, key) => json.length + key.length,
  });

  constructor(private readonly database: Database) {}

  async intercept(
    context: ExecutionContext,
    next: CallHandler<object>,
  ): Promise<Observable<Buffer>> {
    const reply = context.switchToHttp().getResponse<FastifyReply>();
    void reply.type("application/json; charset=utf-8");

    const { version } = await this.database.oneRow<{ version: string }>(LIBRARY_VERSION);
    const key = `${version} ${reply.request.url}`;
    const cached = this.replies.get(key);
    if (cached) return of(cached);
    return next.handle().pipe(
      map((body) => Buffer.from(JSON.stringify(body))),
      tap((json) => this.replies.set(key, json)),
    );
  }
}

/** For a route that is open to anyone, and whose reply depends only on its URL and the library. */
export function CachedWithLibrary(): MethodDecorator {
  return UseInterceptors(LibraryCache);
}
