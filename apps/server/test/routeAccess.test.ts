import { randomUUID } from "node:crypto";
import { RequestMethod } from "@nestjs/common";
import { METHOD_METADATA, PATH_METADATA } from "@nestjs/common/constants";
import { MetadataScanner, ModulesContainer, Reflector } from "@nestjs/core";
import { expect, test } from "vitest";
import { ACCESS_RULE } from "../src/access/access";
import { AccessGuard } from "../src/access/access.guard";
import { AccessService } from "../src/access/access.service";
import { watchRoutes } from "./support/servedRoutes";
import { startTestServer } from "./support/testServer";

/** Routes that plugins put straight on Fastify. The guard never sees them, so they declare here. */
const PLUGIN_RULES = { "/openapi.json": "anyone" };

const CALLERS = ["guest", "listener", "moderator", "editor"];
const OUTCOMES = {
  anyone: ["in", "in", "in", "in"],
  guest: ["in", "in", "in", "in"],
  listener: [401, "in", "in", "in"],
  moderator: [401, 403, "in", "in"],
  editor: [401, 403, 403, "in"],
};

const served = watchRoutes();
const { url, app, member } = await startTestServer();

function declaredBy(controller) {
  const reflector = new Reflector();
  return new MetadataScanner().getAllMethodNames(controller.prototype).flatMap((name) => {
    const handler = controller.prototype[name];
    return [reflector.get(PATH_METADATA, handler) ?? []].flat().map((ending) => ({
      method: RequestMethod[reflector.get(METHOD_METADATA, handler)],
      path: `/${reflector.get(PATH_METADATA, controller)}/${ending}`,
      rule: reflector.getAllAndOverride(ACCESS_RULE, [handler, controller]),
    }));
  });
}

const declared = [...app.get(ModulesContainer).values()]
  .flatMap((module) => [...module.controllers.values()])
  .flatMap((controller) => declaredBy(controller.metatype));

const segments = (path) => path.split("/").filter(Boolean).join("/");

const routes = served.map(({ method, path }) => {
  // Fastify answers HEAD with the handler for GET.
  const methods = [method, method.replace("HEAD", "GET"), "ALL"];
  const handler = declared.find(
    (each) => methods.includes(each.method) && segments(each.path) === segments(path),
  );
  return { method, path, rule: handler ? handler.rule : PLUGIN_RULES[path] };
});

/** Each call has an account of its own, because one of the routes deletes it. */
async function outcome({ method, path }, caller) {
  const headers =
    caller === "guest" ? {} : { authorization: `Bearer ${(await member(caller)).accessToken}` };
  const address = url + path.replace(/:\w+|\*/g, randomUUID());
  const { status } = await fetch(address, { method, headers, redirect: "manual" });
  return status === 401 || status === 403 || status >= 500 ? status : "in";
}

test("finds the routes of controllers and of plugins", () => {
  expect(routes).toContainEqual({ method: "POST", path: "/sync/push", rule: "listener" });
  expect(routes).toContainEqual({ method: "GET", path: "/openapi.json", rule: "anyone" });
});

test("every route declares who may call it", () => {
  expect(routes.filter((route) => !route.rule)).toEqual([]);
});

test.each(routes)("$method $path keeps to its rule, $rule", async (route) => {
  const outcomes = await Promise.all(CALLERS.map((caller) => outcome(route, caller)));
  expect(outcomes).toEqual(OUTCOMES[route.rule]);
});

test.each([
  ["/account", "listener"],
  ["/sync", "listener"],
  ["/moderation", "moderator"],
  ["/editor", "editor"],
])("everything under %s needs a %s", (area, rule) => {
  expect(routes.filter((route) => route.path.startsWith(area) && route.rule !== rule)).toEqual([]);
});

test("a route that declares nothing admits nobody", async () => {
  class Forgetful {
    list() {}
  }
  const context = { getClass: () => Forgetful, getHandler: () => Forgetful.prototype.list };
  const guard = new AccessGuard(new Reflector(), app.get(AccessService));
  await expect(guard.canActivate(context)).rejects.toMatchObject({ status: 403 });
});
