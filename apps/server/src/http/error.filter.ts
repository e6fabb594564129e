import { STATUS_CODES } from "node:http";
import type { Socket } from "node:net";
import { type ArgumentsHost, Catch, type ExceptionFilter, HttpException } from "@nestjs/common";
import type { ConnectionError, FastifyReply } from "fastify";
import pg from "pg";
import type { Caller, RequestWithCaller } from "../access/access";
import { isOutage } from "../database/outage";
import type { Log } from "../platform/log";
import { conflict, invalidInput, notFound, Refusal, unauthorized, unavailable } from "./refusal";

const FOREIGN_KEY_VIOLATION = "23503";

function tooLarge(status: number): Refusal {
  return new Refusal(status, { code: "too_large", message: "The request is too large." });
}

/** Routes check what a write refers to, so it was deleted just now. It may be the caller's account. */
function deletedMeanwhile(error: pg.DatabaseError, caller: Caller | undefined): Refusal {
  if (caller && error.detail?.includes(caller.id)) return unauthorized();
  return conflict("changed", "Something that this refers to has just changed.");
}

/** The status that Nest or Fastify gave an error of their own. */
function frameworkStatus(error: unknown): unknown {
  if (error instanceof HttpException) return error.getStatus();
  return error instanceof Error && "statusCode" in error ? error.statusCode : undefined;
}

function toRefusal(error: unknown, request: RequestWithCaller): Refusal {
  if (error instanceof Refusal) return error;
  if (isOutage(error)) return unavailable();
  if (error instanceof pg.DatabaseError && error.code === FOREIGN_KEY_VIOLATION) {
    return deletedMeanwhile(error, request.caller);
  }
  const status = frameworkStatus(error);
  switch (status) {
    case 400:
      return invalidInput({ [error instanceof URIError ? "path" : "body"]: "invalid" });
    case 404:
      return notFound();
    case 413:
    case 414:
      return tooLarge(status);
    case 415:
      return new Refusal(415, { code: "unsupported_type", message: "Send application/json." });
    default:
      return new Refusal(500, { code: "server_error", message: "The server failed." });
  }
}

/** Gives every failure the one error shape. */
export function sendError(error: unknown, reply: FastifyReply, log: Log): void {
  const { status, body } = toRefusal(error, reply.request);
  if (status >= 500) {
    const { method, routeOptions } = reply.request;
    log.error("A request failed", error, { method, route: routeOptions.url });
  }
  if (body.retryAfterSec !== undefined) void reply.header("retry-after", body.retryAfterSec);
  void reply.status(status).type("application/json").send(body);
}

/** For bytes that Node cannot read as HTTP, where there is a socket but no request. */
export function refuseUnreadable(error: ConnectionError, socket: Socket): void {
  const { status, body } =
    error.code === "HPE_HEADER_OVERFLOW" ? tooLarge(431) : invalidInput({ request: "invalid" });
  const json = JSON.stringify(body);
  const head = [
    `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
    "Connection: close",
    "Content-Type: application/json",
    `Content-Length: ${Buffer.byteLength(json)}`,
  ];
  if (socket.writable) socket.write([...head, "", json].join("\r\n"));
  socket.destroy();
}

@Catch()
export class ErrorFilter implements ExceptionFilter {
  constructor(private readonly log: Log) {}

  catch(error: unknown, host: ArgumentsHost): void {
    sendError(error, host.switchToHttp().getResponse<FastifyReply>(), this.log);
  }
}
