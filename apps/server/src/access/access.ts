import { createParamDecorator, type CustomDecorator, SetMetadata } from "@nestjs/common";
import type { Role } from "@savana/core";
import type { FastifyRequest } from "fastify";

/**
 * Who may call a route. "anyone" never looks at a token. "guest" needs none but checks one that is
 * sent. A role admits that role and those above it. A route that declares nothing admits nobody.
 */
export type AccessRule = "anyone" | "guest" | Role;

export const ACCESS_RULE = Symbol("access rule");

export function Access(rule: AccessRule): CustomDecorator<symbol> {
  return SetMetadata(ACCESS_RULE, rule);
}

/** The signed-in person, as the database has them at this request. */
export interface Caller {
  id: string;
  /** Tells this phone or browser from the account's others. */
  signInId: number;
  role: Role;
  /** Null unless a suspension is in force. */
  suspendedUntil: string | null;
}

export type RequestWithCaller = FastifyRequest & { caller?: Caller };

/** Gives a handler its `Caller`, or undefined for a guest. */
export const CurrentCaller = createParamDecorator(
  (_options, context) => context.switchToHttp().getRequest<RequestWithCaller>().caller,
);
