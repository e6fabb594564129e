import { traceOf } from "../../src/services/crashes/traceOf";
import { playingAt, savedSec } from "../support/listening";
import { signIn } from "../support/signIn";
import { startPhone } from "../support/testPhone";
import { pass } from "../support/time";

const IPHONE_BUNDLE = "/var/containers/Bundle/Application/0A1B2C3D-11AA/Savana.app/main.jsbundle";

function hermesError(column = 100, message = "It broke") {
  const error = new TypeError(message);
  error.stack = [
    `TypeError: ${message}`,
    `    at saveNote (address at ${IPHONE_BUNDLE}:1:${column})`,
    "    at forEach (native)",
    "    at ?anon_0_ (address at index.android.bundle:1:7)",
  ].join("\n");
  return error;
}

async function fail(phone, error = hermesError()) {
  await phone.crashes.throwUncaught(error, false);
  await pass();
}

const firstFrames = (phone) => phone.server.crashReports.map((report) => report.frames[0]);

test("a member's report holds places in the code, and no token, path or message", async () => {
  const phone = await startPhone();
  await signIn(phone);
  await fail(phone, hermesError(100, "Cannot save my private note"));

  const request = phone.requests.find(({ path }) => path === "/crash-reports");
  expect(request.headers.authorization).toBeUndefined();
  expect(request.body).toEqual({
    kind: "background",
    errorName: "TypeError",
    frames: ["saveNote@1:100", "anonymous@1:7"],
    components: [],
    appVersion: "1.0.0",
    system: "android 34",
  });
});

test("typed text that looks like a frame is left out", () => {
  const { frames } = traceOf(hermesError(100, "Bad note: we met\n    at home (Kandy:10:30)"));
  expect(frames).toEqual(["saveNote@1:100", "anonymous@1:7"]);
});

test("thrown text is not sent", () => {
  expect(traceOf("my note")).toEqual({ errorName: "NotAnError", frames: [], components: [] });
});

test("a fatal error is sent once, at the next start", async () => {
  const phone = await startPhone();
  await phone.crashes.throwUncaught(hermesError(), true);
  await phone.restart();
  await phone.restart();
  expect(phone.server.crashReports).toMatchObject([{ kind: "fatal" }]);
});

test("a fatal error saves the listener's place first", async () => {
  const { phone, talk } = await playingAt(750);
  await pass(6);
  await phone.crashes.throwUncaught(hermesError(), true);
  await phone.restart();
  expect(savedSec(phone, talk)).toBe(756);
});

test("a report made offline is sent when the network returns", async () => {
  const phone = await startPhone();
  phone.setNetwork("none");
  await fail(phone);
  await phone.restart();
  phone.setNetwork("wifi");
  await pass();
  expect(firstFrames(phone)).toEqual(["saveNote@1:100"]);
});

test.each([
  [200, 1],
  [429, 1],
  [503, 1],
  [422, 0],
])("a report answered with %i is sent again %i times", async (status, times) => {
  const phone = await startPhone();
  const { wire } = phone;
  phone.wire = async () => ({ status, body: "<html>" });
  await fail(phone);
  phone.wire = wire;
  await phone.restart();
  expect(phone.server.crashReports).toHaveLength(times);
});

test("a fault that repeats is reported once in a run", async () => {
  const phone = await startPhone();
  for (let count = 0; count < 5; count += 1) await fail(phone);
  expect(phone.server.crashReports).toHaveLength(1);
});

test("a run reports ten faults at most", async () => {
  const phone = await startPhone();
  for (let column = 1; column <= 15; column += 1) await fail(phone, hermesError(column));
  expect(phone.server.crashReports).toHaveLength(10);
});

test("only the latest ten reports wait on the phone", async () => {
  const phone = await startPhone();
  phone.setNetwork("none");
  for (let column = 1; column <= 12; column += 1) {
    await fail(phone, hermesError(column));
    await phone.restart();
  }
  phone.setNetwork("wifi");
  await pass();
  expect(firstFrames(phone)).toEqual(Array.from({ length: 10 }, (_, at) => `saveNote@1:${at + 3}`));
});

test("a phone that cannot save still sends the report", async () => {
  const phone = await startPhone();
  phone.storage.multiSet = () => Promise.reject(new Error("The disk is full"));
  await fail(phone);
  expect(phone.server.crashReports).toHaveLength(1);
});
