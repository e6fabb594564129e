// A longer search: BAD_INPUT_ROUNDS=40 npx vitest run badInput
import { inspect } from "node:util";
import { errorBodySchema } from "@savana/core";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { watchRoutes } from "../support/servedRoutes";
import { startTestServer } from "../support/testServer";
import { sendRaw } from "./rawRequest";
import { setScene } from "./scene";
import { spoil } from "./spoil";
import { validRequest } from "./validRequests";

const ROUNDS = Number(process.env.BAD_INPUT_ROUNDS ?? 1);
const REQUESTS_A_ROUND = 15;

/** People open these in a browser, so a refusal may be a page. */
const WEB_PAGES = /^\/(talk|delete-account)/;

/** These speak the tus protocol, whose own refusals are plain text. */
const UPLOADS = /^\/editor\/uploads/;

const served = watchRoutes();
const server = await startTestServer();

// Fastify answers HEAD with the handler for GET, where there is one.
const isRead = (path) => served.some((route) => route.method === "GET" && route.path === path);
const routes = served.filter(({ method, path }) => method !== "HEAD" || !isRead(path));

function isClear(route, { status, type, text }) {
  if (status >= 500) return false;
  if (status < 400 || route.method === "HEAD") return true;
  if (type.includes("html")) return WEB_PAGES.test(route.path);
  if (!type.includes("json")) return UPLOADS.test(route.path);
  return errorBodySchema.strict().safeParse(JSON.parse(text)).success;
}

async function send(route, changes) {
  const request = { ...route, parameter: "", query: {}, headers: {}, ...changes };
  const { status, text } = await sendRaw(server.url, request);
  return { status, ...JSON.parse(text) };
}

test("the requests that get spoiled pass validation when left whole", async () => {
  const scene = await setScene(server);
  const refused = [];
  for (const route of routes.filter(({ method }) => method !== "DELETE")) {
    const { status, text } = await sendRaw(server.url, validRequest(route, scene));
    if (status === 422) refused.push(`${route.method} ${route.path} ${JSON.parse(text).message}`);
  }
  expect(refused).toEqual([]);
});

describe.each(Array.from({ length: ROUNDS }, (_, round) => round))("round %i", (round) => {
  test.each(routes)("$method $path takes bad input or refuses it clearly", async (route) => {
    const scene = await setScene(server);
    const firstSeed = (round * routes.length + routes.indexOf(route)) * REQUESTS_A_ROUND;

    for (let seed = firstSeed; seed < firstSeed + REQUESTS_A_ROUND; seed += 1) {
      const spoiled = spoil(validRequest(route, scene), Object.values(scene.ids));
      const [request] = fc.sample(spoiled, { seed, numRuns: 1, unbiased: true });
      const reply = await sendRaw(server.url, request);
      const evidence = { request, reply, log: server.logLines.splice(0) };
      if (!isClear(route, reply)) {
        expect.fail(inspect(evidence, { depth: 5, maxArrayLength: 3, maxStringLength: 400 }));
      }
    }
  });
});

describe("what is refused before it reaches a route", () => {
  const item = { method: "GET", path: "/content/:id" };

  test("a broken escape in the path is invalid input", async () => {
    const refusal = await send(item, { parameter: "%zz" });
    expect(refusal).toMatchObject({ status: 422, fields: { path: "invalid" } });
  });

  test("an over-long path parameter is too large", async () => {
    const refusal = await send(item, { parameter: "a".repeat(500) });
    expect(refusal).toMatchObject({ status: 414, code: "too_large" });
  });

  test("over-long headers are too large", async () => {
    const refusal = await send(item, { headers: { cookie: "a".repeat(20_000) } });
    expect(refusal).toMatchObject({ status: 431, code: "too_large" });
  });
});
