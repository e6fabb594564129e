import {
  type CallHandler,
  type ExecutionContext,
  Injectable,
  type NestInterceptor,
  UseInterceptors,
} from "@nestjs/common";
import type { FastifyRequest } from "fastify";
import { LRUCache } from "lru-cache";
import { type Observable, of, tap } from "rxjs";
import { Database } from "../database/database";

const MAX_CACHED_CHARACTERS = 8_000_000;

/**
 * Caches replies by URL and library version. Every request reads the version from the database, so
 * a change made through any instance shows in the next reply.
 */
@Injectable()
class LibraryCache implements NestInterceptor<object, object> {
  private readonly replies = new LRUCache<string, object>({
    maxSize: MAX_CACHED_CHARACTERS,
    sizeCalculation: (reply, key) => JSON.stringify(reply).length + key.length,
  });

  constructor(private readonly database: Database) {}

  async intercept(
    context: ExecutionContext,
    next: CallHandler<object>,
  ): Promise<Observable<object>> {
    const { version } = await this.database.oneRow<{ version: string }>(
      "SELECT version FROM library_version",
    );
    const key = `${version} ${context.switchToHttp().getRequest<FastifyRequest>().url}`;
    const cached = this.replies.get(key);
    return cached ? of(cached) : next.handle().pipe(tap((reply) => this.replies.set(key, reply)));
  }
}

/** For a route that is open to anyone, and whose reply depends only on its URL and the library. */
export function CachedWithLibrary(): MethodDecorator {
  return UseInterceptors(LibraryCache);
}
