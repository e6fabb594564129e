import {
  type ErrorBody,
  type Profile,
  type Role,
  roleIncludes,
  type SchemaIssue,
  toFieldProblems,
} from "@savana/core";
import type { FakeState } from "./state";

export interface FakeRequest {
  method: string;
  /** Without the query. */
  path: string;
  query?: Record<string, unknown>;
  /** With names in lower case. */
  headers?: Record<string, string | undefined>;
  body?: unknown;
}

export interface FakeReply {
  status: number;
  body: unknown;
}

/** The server's access rules, with the caller that each gives a handler. */
type Callers = Record<Role, Profile> & { anyone: undefined; guest: Profile | undefined };

export interface Call<Caller = Profile | undefined> {
  /** What stood in the path where the route has `:id`. */
  id: string;
  query: Record<string, string>;
  body: unknown;
  caller: Caller;
}

export interface Route {
  pattern: RegExp;
  access: keyof Callers;
  handler(call: Call): unknown;
  status: number;
}

export interface FakeArea<Helpers = object> {
  routes: Route[];
  /** What tests arrange state with. They become members of the `FakeApi`. */
  helpers: Helpers;
}

/** `address` reads like "GET /content/:id". A handler returns the body, or nothing for a 204. */
export function route<Rule extends keyof Callers>(
  address: string,
  access: Rule,
  handler: (call: Call<Callers[Rule]>) => unknown,
  status = 200,
): Route {
  const pattern = new RegExp(`^${address.replace(/:\w+/g, "([^/]+)")}$`);
  return { pattern, access, handler, status };
}

class Refusal extends Error {
  constructor(readonly reply: FakeReply) {
    super("Refused");
  }
}

export function refuse(status: number, code: string, details: Partial<ErrorBody> = {}): never {
  throw new Refusal({ status, body: { code, message: code, ...details } });
}

interface Schema<Value> {
  safeParse(
    input: unknown,
  ): { success: true; data: Value } | { success: false; error: { issues: SchemaIssue[] } };
}

/** Checks input with a schema from core, and refuses with 422 as the server does. */
export function parse<Value>(schema: Schema<Value>, input: unknown): Value {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  return refuse(422, "invalid_input", { fields: toFieldProblems(result.error.issues) });
}

function admit(rule: keyof Callers, request: FakeRequest, state: FakeState): Profile | undefined {
  const token = request.headers?.authorization?.replace(/^Bearer /i, "");
  if (rule === "anyone" || (rule === "guest" && token === undefined)) return undefined;

  const caller = state.members.get(state.accessTokens.get(token ?? "") ?? "");
  if (!caller) refuse(401, "unauthorized");
  if (rule !== "guest" && !roleIncludes(caller.role, rule)) refuse(403, "forbidden");
  return caller;
}

/** A copy through JSON, so that a test and the fake never share an object. */
function overTheWire(body: unknown): unknown {
  return body === undefined ? undefined : JSON.parse(JSON.stringify(body));
}

function readQuery({ query = {} }: FakeRequest): Record<string, string> {
  const entries = Object.entries(query).map(
    ([name, value]) => [name, String(value ?? "")] as const,
  );
  return Object.fromEntries(entries.filter(([, value]) => value !== ""));
}

export function answer(request: FakeRequest, routes: Route[], state: FakeState): FakeReply {
  const address = `${request.method.toUpperCase()} ${request.path}`;
  try {
    const found = routes.find(({ pattern }) => pattern.test(address)) ?? refuse(404, "not_found");
    const body = found.handler({
      caller: admit(found.access, request, state),
      id: found.pattern.exec(address)?.[1] ?? "",
      query: readQuery(request),
      body: overTheWire(request.body),
    });
    return { status: body === undefined ? 204 : found.status, body: overTheWire(body) };
  } catch (error) {
    if (error instanceof Refusal) return error.reply;
    throw error;
  }
}
