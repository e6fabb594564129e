import { fetchContentPage } from "../../src/services/api/contentApi";
import { startPhone } from "../support/testPhone";
import { pass } from "../support/time";

async function askThrough(wire) {
  const phone = await startPhone();
  phone.wire = wire;
  const outcome = fetchContentPage(phone.services.api, {}).catch((error) => error);
  await pass(15);
  return { phone, error: await outcome };
}

test.each([
  ["a lost connection", () => Promise.reject(new Error()), "unreachable"],
  ["a Wi-Fi login page", async () => ({ status: 200, body: "<html>" }), "unreachable"],
  ["a proxy's error page", async () => ({ status: 502, body: "<html>" }), "unreachable"],
  ["fifteen seconds of silence", () => new Promise(() => undefined), "timeout"],
])("%s counts as being offline", async (_what, wire, code) => {
  const { phone, error } = await askThrough(wire);
  expect(error.code).toBe(code);
  expect(phone.services.connection.isOnline).toBe(false);
});

test("a refusal from our server does not count as being offline", async () => {
  const { phone } = await askThrough(async () => ({
    status: 404,
    body: { code: "not_found", message: "" },
  }));
  expect(phone.services.connection.isOnline).toBe(true);
});

test("comes online by itself when the server answers again", async () => {
  const { phone } = await askThrough(() => Promise.reject(new Error()));
  phone.wire = phone.server.handle;
  await pass(30);
  expect(phone.services.connection.isOnline).toBe(true);
});
