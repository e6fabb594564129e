import "reflect-metadata";
import compress from "@fastify/compress";
import etag from "@fastify/etag";
import { NestFactory } from "@nestjs/core";
import { FastifyAdapter, type NestFastifyApplication } from "@nestjs/platform-fastify";
import type { FastifyReply } from "fastify";
import { AppModule } from "./app.module";
import { addDefaultHeaders } from "./http/defaultHeaders";
import { ErrorFilter, refuseUnreadable, sendError } from "./http/error.filter";
import { serveOpenApi } from "./http/openApi";
import { createValidationPipe, parseQueryString } from "./http/validation";
import type { Log } from "./platform/log";
import type { Settings } from "./platform/settings";

export async function createServer(settings: Settings, log: Log): Promise<NestFastifyApplication> {
  const adapter = new FastifyAdapter({
    trustProxy: settings.trustProxy,
    frameworkErrors: (error: Error, _request: unknown, reply: FastifyReply) =>
      sendError(error, reply, log),
    clientErrorHandler: refuseUnreadable,
    // A request that arrives on an open connection during a shutdown is served like any other.
    return503OnClosing: false,
    skipMiddie: true,
    routerOptions: { querystringParser: parseQueryString },
  });
  // Many clients name a content type on every request, and Fastify would then require a body.
  adapter.getInstance().addHttpMethod("DELETE", { hasBody: false, overrideExisting: true });
  const server = await NestFactory.create<NestFastifyApplication>(
    AppModule.with(settings, log),
    adapter,
    { logger: false, abortOnError: false },
  );

  server.useGlobalPipes(createValidationPipe());
  server.useGlobalFilters(new ErrorFilter(log));
  if (settings.corsOrigins.length > 0) {
    server.enableCors({
      origin: settings.corsOrigins,
      methods: ["GET", "HEAD", "POST", "PUT", "PATCH", "DELETE"],
      exposedHeaders: ["Date", "Content-Range", "ETag"],
      maxAge: 3600,
    });
  }
  await addDefaultHeaders(adapter.getInstance());
  await server.register(etag, { weak: true });
  await server.register(compress, {
    encodings: ["gzip"],
    globalDecompression: false,
    // For a page of JSON, setting up a stream costs more than compressing it in one call.
    syncThreshold: 64 * 1024,
    // A third of the default level's time, for 5% more bytes.
    zlibOptions: { level: 3 },
  });
  serveOpenApi(server);
  return server;
}
