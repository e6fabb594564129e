import { type CanActivate, type ExecutionContext, Injectable } from "@nestjs/common";
import { Reflector } from "@nestjs/core";
import type { FastifyReply } from "fastify";
import { forbidden } from "../http/refusal";
import { ACCESS_RULE, type AccessRule, type RequestWithCaller } from "./access";
import { AccessService } from "./access.service";

@Injectable()
export class AccessGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly access: AccessService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const rule = this.reflector.getAllAndOverride<AccessRule | undefined>(ACCESS_RULE, [
      context.getHandler(),
      context.getClass(),
    ]);
    if (!rule) throw forbidden();

    const http = context.switchToHttp();
    if (rule !== "anyone" && rule !== "guest") {
      // A phone's HTTP cache is on its disk, where notes would outlive a sign-out or a deletion.
      void http.getResponse<FastifyReply>().header("cache-control", "no-store");
    }
    const request = http.getRequest<RequestWithCaller>();
    request.caller = await this.access.admit(rule, request.headers.authorization);
    return true;
  }
}
