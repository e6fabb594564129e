import { RouteConfig } from "@nestjs/platform-fastify";
import type { FastifyInstance } from "fastify";
import type { AccessService } from "../access/access.service";

declare module "fastify" {
  interface FastifyContextConfig {
    editorBodyLimit?: number;
  }
}

/** Room for the longest book in both languages, at three bytes a Sinhala letter. */
export const MAX_TEXT_BYTES = 16 * 1024 * 1024;

/** Lets an editor send this route more than Fastify's 1 MB. */
export function LargeBody(bytes: number): MethodDecorator {
  return RouteConfig({ editorBodyLimit: bytes });
}

export function acceptLargeBodies(fastify: FastifyInstance, access: AccessService): void {
  fastify.addHook("onRoute", (route) => {
    if (!route.config?.editorBodyLimit) return;
    route.bodyLimit = route.config.editorBodyLimit;
    // Nest's guard runs after the body is read, so check the role before reading it.
    route.onRequest = async (request) => {
      await access.admit("editor", request.headers.authorization);
    };
  });

  fastify.addContentTypeParser(/^image\//, { parseAs: "buffer" }, (_request, image, done) =>
    done(null, image),
  );
  // Left unread, for the upload server to stream to disk.
  fastify.addContentTypeParser("application/offset+octet-stream", (_request, _stream, done) =>
    done(null),
  );
}
