import "reflect-metadata";
import compress from "@fastify/compress";
import helmet from "@fastify/helmet";
import { NestFactory } from "@nestjs/core";
import { FastifyAdapter, type NestFastifyApplication } from "@nestjs/platform-fastify";
import type { FastifyReply } from "fastify";
import { AppModule } from "./app.module";
import { answerUnchangedWith304 } from "./http/conditionalRequests";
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
    routerOptions: { querystringParser: parseQueryString },
  });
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
  // The proxy in front decides whether pages are served over HTTPS.
  await server.register(helmet, {
    contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
    crossOriginResourcePolicy: { policy: "cross-origin" },
  });
  adapter.getInstance().addHook("onSend", answerUnchangedWith304);
  await server.register(compress, { encodings: ["gzip"], globalDecompression: false });
  serveOpenApi(server);
  return server;
}
