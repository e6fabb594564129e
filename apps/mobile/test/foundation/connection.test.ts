import { fetchContentPage } from "../../src/services/api/contentApi";
import { startPhone } from "../support/testPhone";
import { pass } from "../support/time";

async function askThrough(wire) {
  const phone = await startPhone();
  phone.wire = wire;
  await phone.restart();
  const outcome = fetchContentPage(phone.services.api, {}).catch((error) => error);
  await pass(15);
  return { phone, error: await outcome };
}

test.each([
  ["a lost connection", () => Promise.reject(new Error()), "unreachable"],
  ["a Wi-Fi login page", async () => ({ status: 200, body: "<html>" }), "unreachable"],
  ["a proxy's error page", async () => ({ status: 502, body: "<html>" }), "unavailable"],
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

/** Every value that `isOnline` takes from now on. */
function watchOnline(phone) {
  const seen = [phone.services.connection.isOnline];
  phone.services.connection.store.subscribe(({ isOnline }) => {
    if (isOnline !== seen.at(-1)) seen.push(isOnline);
  });
  return seen;
}

test("joining a Wi-Fi that shows only a login page never counts as being online", async () => {
  const phone = await startPhone();
  phone.setNetwork("none");
  const seen = watchOnline(phone);
  phone.wire = async () => ({ status: 200, body: "<html>" });
  phone.setNetwork("wifi");
  await pass(120);
  expect(seen).toEqual([false]);
});

test("comes online within seconds even if the first request on a new network hangs", async () => {
  const phone = await startPhone();
  phone.setNetwork("none");
  phone.wire = () => new Promise(() => undefined);
  phone.setNetwork("wifi");
  await pass();
  phone.wire = phone.server.handle;
  await pass(2);
  expect(phone.services.connection.isOnline).toBe(true);
});

test("one request that keeps failing is tried less and less often, and the app stays online", async () => {
  const phone = await startPhone();
  const { api, connection } = phone.services;
  await connection.check();
  const seen = watchOnline(phone);
  phone.wire = (request) =>
    request.path === "/content" ? Promise.reject(new Error()) : phone.server.handle(request);
  const ask = jest.fn(() => fetchContentPage(api, {}).catch(() => undefined));
  connection.cameOnline.subscribe(ask);
  await ask();
  await pass(2 + 4 + 8 + 16 + 30);
  expect(ask).toHaveBeenCalledTimes(6);
  expect(seen).toEqual([true]);
});

test("a server that falls silent just after an answer is given up once the probe fails too", async () => {
  const phone = await startPhone();
  await phone.services.connection.check();
  phone.wire = () => Promise.reject(new Error());
  await fetchContentPage(phone.services.api, {}).catch(() => undefined);
  await pass(2);
  expect(phone.services.connection.isOnline).toBe(false);
});
