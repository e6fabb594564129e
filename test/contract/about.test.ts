import { PRIVACY_TEXT } from "@savana/core";
import { beforeEach, describe, expect, test } from "vitest";
import { privacyPage } from "../../apps/server/src/about/privacyPage";
import { CrashesRepository } from "../../apps/server/src/crashes/crashes.repository";
import { describeFault } from "../../apps/server/src/crashes/describeFault";
import { startBackends } from "./backends";

const { backends, server } = await startBackends();

const aReport = (fields) => ({
  kind: "screen",
  errorName: "TypeError",
  frames: ["saveNote@1:100"],
  components: ["NoteRow@1:200"],
  appVersion: "1.0.0",
  system: "android 34",
  ...fields,
});

describe.each(backends)("$name", ({ guest }) => {
  test("gives no contact address until one is set", async () => {
    expect((await guest.get("/about")).body).toEqual({ contactEmail: null });
  });

  test("takes a crash report from anyone", async () => {
    expect((await guest.post("/crash-reports", aReport())).status).toBe(204);
  });

  test.each([
    { errorName: "my private note" },
    { frames: ["listener@example.org"] },
    { frames: Array(21).fill("save@1:1") },
    { components: ["/var/containers/main.jsbundle:1:2"] },
    { system: "android\u001b[2J" },
    { appVersion: "1\u0000" },
  ])("refuses a crash report with %j", async (fields) => {
    expect((await guest.post("/crash-reports", aReport(fields))).status).toBe(422);
  });
});

describe("the server's crash reports", () => {
  const crashes = server.app.get(CrashesRepository);
  const send = (fields) => server.guest.post("/crash-reports", aReport(fields));
  beforeEach(() => server.database.run("TRUNCATE crash_reports, rate_limits"));

  test("keep nothing of the sender, and no field beyond the report's own", async () => {
    const member = await server.member();
    await member.post("/crash-reports", aReport({ message: "my private note" }));
    expect((await crashes.latest(5)).map((fault) => fault.report)).toEqual([aReport()]);
  });

  test("are counted together when alike, and read commonest first", async () => {
    await Promise.all([send({ errorName: "RangeError" }), send(), send(), send()]);
    expect((await crashes.latest(5)).map(describeFault)).toEqual([
      expect.stringMatching(/^3 × TypeError .*\nFirst seen [\d-]{10}, .*\n {2}at saveNote@1:100\n/),
      expect.stringMatching(/^1 × RangeError/),
    ]);
  });

  test("are refused over 8 KB", async () => {
    expect((await send({ padding: "x".repeat(8200) })).status).toBe(413);
  });

  test("are refused past a hundred an hour from one address", async () => {
    const replies = await Promise.all(Array.from({ length: 101 }, () => send()));
    expect(replies.map((reply) => reply.status).filter((status) => status !== 204)).toEqual([429]);
  });

  test.each([
    [89, 1],
    [90, 0],
  ])("last seen %i days ago leave %i", async (days, left) => {
    await send();
    await server.database.run("UPDATE crash_reports SET last_seen_on = current_date - $1::int", [
      days,
    ]);
    await crashes.deleteOld();
    expect(await crashes.latest(5)).toHaveLength(left);
  });

  test("are cut to 5,000 faults, and a flood of odd ones leaves the common one", async () => {
    await Promise.all([send(), send()]);
    await server.database.run(
      "INSERT INTO crash_reports (report) SELECT to_jsonb(n) FROM generate_series(1, 5100) n",
    );
    await crashes.deleteOld();
    const faults = await crashes.latest(6000);
    expect([faults.length, faults[0].report]).toEqual([5000, aReport()]);
  });
});

describe("the privacy page", () => {
  test("holds the app's text in both languages", async () => {
    const { body } = await server.guest.get("/privacy");
    const topics = Object.values(PRIVACY_TEXT).flatMap((text) => Object.values(text.topics));
    for (const paragraph of topics.flatMap((topic) => topic.paragraphs)) {
      expect(body).toContain(paragraph);
    }
  });

  test("leads to deleting an account", async () => {
    const { body } = await server.guest.get("/privacy");
    expect(body).toContain('href="/delete-account"');
  });

  test("shows the contact address as text", () => {
    expect(privacyPage("monks'office@example.org")).toContain(
      "mailto:monks&#39;office@example.org",
    );
  });
});
