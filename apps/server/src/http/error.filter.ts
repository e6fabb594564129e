import { type ArgumentsHost, Catch, type ExceptionFilter, HttpException } from "@nestjs/common";
import type { FastifyReply } from "fastify";
import { isOutage } from "../database/outage";
import type { Log } from "../platform/log";
import { invalidInput, notFound, Refusal, unavailable } from "./refusal";

/** The status that Nest or Fastify gave an error of their own. */
function frameworkStatus(error: unknown): unknown {
  if (error instanceof HttpException) return error.getStatus();
  return error instanceof Error && "statusCode" in error ? error.statusCode : undefined;
}

function toRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  if (isOutage(error)) return unavailable();
  switch (frameworkStatus(error)) {
    case 400:
      return invalidInput({ body: "invalid" });
    case 404:
      return notFound();
    case 413:
      return new Refusal(413, { code: "too_large", message: "The request is too large." });
    case 415:
      return new Refusal(415, { code: "unsupported_type", message: "Send application/json." });
    default:
      return new Refusal(500, { code: "server_error", message: "The server failed." });
  }
}

/** Gives every failure the one error shape. */
@Catch()
export class ErrorFilter implements ExceptionFilter {
  constructor(private readonly log: Log) {}

  catch(error: unknown, host: ArgumentsHost): void {
    const reply = host.switchToHttp().getResponse<FastifyReply>();
    const { status, body } = toRefusal(error);
    if (status >= 500) {
      const { method, routeOptions } = reply.request;
      this.log.error("A request failed", error, { method, route: routeOptions.url });
    }
    if (body.retryAfterSec !== undefined) void reply.header("retry-after", body.retryAfterSec);
    void reply.status(status).type("application/json").send(body);
  }
}
