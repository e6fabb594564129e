import { subscribe } from "node:diagnostics_channel";
import type { FastifyInstance } from "fastify";

export interface Route {
  method: string;
  path: string;
}

/** Call it before the server starts. The list then fills with every route that Fastify is given. */
export function watchRoutes(): Route[] {
  const routes: Route[] = [];
  subscribe("fastify.initialization", (message) => {
    (message as { fastify: FastifyInstance }).fastify.addHook("onRoute", ({ method, url }) => {
      routes.push(...[method].flat().map((each) => ({ method: each, path: url })));
    });
  });
  return routes;
}
