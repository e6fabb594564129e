import { expect, test } from "vitest";
import { insertItem } from "./support/builders";
import { startTestServer } from "./support/testServer";

const { url, database, guest, member } = await startTestServer();

test("is healthy while the database answers", async () => {
  expect((await guest.get("/health")).status).toBe(200);
});

test("answers an unknown address in the one error shape", async () => {
  expect(await guest.get("/nowhere")).toMatchObject({ status: 404, body: { code: "not_found" } });
});

test("takes a DELETE that names a content type and has no body", async () => {
  const { accessToken } = await member();
  const headers = { authorization: `Bearer ${accessToken}`, "content-type": "application/json" };
  expect((await fetch(`${url}/account`, { method: "DELETE", headers })).status).toBe(204);
});

test("answers an unchanged list with 304", async () => {
  const tag = (await guest.get("/content")).headers.get("etag");
  const reply = await fetch(`${url}/content`, { headers: { "if-none-match": tag } });
  expect(reply.status).toBe(304);
});

test("sends a list again once it has changed", async () => {
  const tag = (await guest.get("/content")).headers.get("etag");
  await insertItem(database);
  const reply = await fetch(`${url}/content`, { headers: { "if-none-match": tag } });
  expect(reply.status).toBe(200);
});

test("has a client check a list's ETag before it reuses the list", async () => {
  expect((await guest.get("/content")).headers.get("cache-control")).toBe("private, no-cache");
});

test.each(["/sync/pull", "/account", "/editor/members"])("lets no cache store %s", async (path) => {
  const editor = await member("editor");
  expect((await editor.get(path)).headers.get("cache-control")).toBe("no-store");
});

test("compresses a page of JSON", async () => {
  await Promise.all(Array.from({ length: 10 }, () => insertItem(database)));
  expect((await guest.get("/content")).headers.get("content-encoding")).toBe("gzip");
});

test("tells a browser not to read JSON as anything else", async () => {
  expect((await guest.get("/content")).headers.get("x-content-type-options")).toBe("nosniff");
});

test("spends under 300 bytes on the headers of a JSON reply", async () => {
  const { headers } = await guest.get("/content");
  expect([...headers].join("\r\n").length).toBeLessThan(300);
});

test("lets a page run no script from elsewhere", async () => {
  const { headers } = await fetch(`${url}/privacy`);
  expect(headers.get("content-security-policy")).toContain("script-src 'self'");
});

test("describes its routes in OpenAPI from their schemas", async () => {
  const { parameters } = (await guest.get("/openapi.json")).body.paths["/content"].get;
  expect(parameters.map((parameter) => parameter.name)).toContain("topic");
});
