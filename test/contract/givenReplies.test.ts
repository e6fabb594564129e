import { expect, test } from "vitest";
import { createFakeApi, refuse } from "../fakeApi";

test("the reply that a test gave last answers the route", async () => {
  const server = createFakeApi();
  server.reply("GET /content/:id", { id: "first" });
  server.reply("GET /content/:id", ({ id }) => ({ id }));

  const reply = await server.handle({ method: "GET", path: "/content/second" });

  expect(reply).toEqual({ status: 200, body: { id: "second" } });
});

test("a given reply can be a refusal", async () => {
  const server = createFakeApi();
  server.reply("POST /anything", () => refuse(409, "taken"));

  const reply = await server.handle({ method: "POST", path: "/anything" });

  expect(reply).toMatchObject({ status: 409, body: { code: "taken" } });
});
