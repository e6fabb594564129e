import { readdir } from "node:fs/promises";
import { beforeAll, describe, expect, onTestFinished, test, vi } from "vitest";
import { Database } from "../src/database/database";
import { isOutage } from "../src/database/outage";
import { createPool } from "../src/database/pool";
import { MIGRATIONS_DIRECTORY } from "../src/paths";
import { Jobs } from "../src/platform/jobs";
import { createClient } from "./support/client";
import { newComment, newPost, react, report, writePost } from "./support/community";
import { holdOpen } from "./support/holdOpen";
import { startRelay } from "./support/relay";
import { startInstance, startTestServer } from "./support/testServer";
import { createThrowawayDatabase } from "./support/throwawayDatabase";

const { app, settings, database, guest, member } = await startTestServer();

describe("instances that start together on an empty database", () => {
  let instances;
  beforeAll(async () => {
    const empty = await createThrowawayDatabase(settings.databaseUrl);
    const start = () => startInstance({ ...settings, databaseUrl: empty.url });
    instances = await Promise.all([start(), start()]);
    return async () => {
      await Promise.all(instances.map((instance) => instance.close()));
      await empty.drop();
    };
  });

  test("apply each migration once", async () => {
    const applied = await instances[0]
      .get(Database)
      .rows("SELECT name FROM migrations ORDER BY id");
    expect(applied.map(({ name }) => `${name}.sql`)).toEqual(await readdir(MIGRATIONS_DIRECTORY));
  });

  test("create every job queue", async () => {
    const queuesOf = async (each) => (await each.get(Jobs).getQueues()).map(({ name }) => name);
    expect(new Set(await queuesOf(instances[1]))).toEqual(new Set(await queuesOf(app)));
  });
});

test("a shutdown lets a request in flight finish", async () => {
  const instance = await startInstance(settings);
  const author = createClient(await instance.getUrl(), (await member()).accessToken);
  const lock = await holdOpen(settings, "LOCK posts");
  const reply = author.post("/posts", newPost());
  await lock.untilItBlocks();

  const closed = instance.close();
  await vi.waitUntil(() => !instance.getHttpServer().listening, 10_000);
  await lock.commit();

  expect((await reply).status).toBe(201);
  await closed;
});

test.each([
  ["post", (writer) => writer.post("/posts", newPost())],
  ["comment", (writer, post) => writer.post("/comments", newComment(post))],
  ["reaction", (writer, post) => react(writer, post, "sadhu")],
  ["report", (writer, post) => report(writer, post)],
  ["block", (writer, post) => writer.put(`/blocks/${post.author.id}`)],
])("a %s that races the deletion of its account gets 401", async (_kind, write) => {
  const post = await writePost(await member("moderator"));
  const leaver = await member();
  const deletion = await holdOpen(settings, "DELETE FROM users WHERE id = $1", [leaver.id]);

  const reply = write(leaver, post);
  await deletion.untilItBlocks();
  await deletion.commit();

  expect(await reply).toMatchObject({ status: 401, body: { code: "unauthorized" } });
});

test("a transaction that cannot roll back still reports its first error", async () => {
  const failing = database.transaction(async (sql) => {
    await sql.run("SELECT pg_terminate_backend(pg_backend_pid())").catch(() => undefined);
    throw new Error("The first error");
  });
  await expect(failing).rejects.toThrow("The first error");
  expect((await guest.get("/health")).status).toBe(200);
});

test("a query that gets no answer fails as an outage", async () => {
  const pool = createPool(settings.databaseUrl, { query_timeout: 50 });
  onTestFinished(() => pool.end());
  await expect(pool.query("SELECT pg_sleep(600)")).rejects.toSatisfy(isOutage);
});

describe("while the database is away", () => {
  async function startBehindRelay() {
    const relay = await startRelay(settings.databaseUrl);
    const instance = await startInstance({ ...settings, databaseUrl: relay.url });
    onTestFinished(async () => {
      await instance.close();
      relay.cut();
    });
    return { relay, jobs: instance.get(Jobs), visitor: createClient(await instance.getUrl()) };
  }

  test("health is 503", async () => {
    const { relay, visitor } = await startBehindRelay();
    relay.cut();
    const reply = await visitor.get("/health");
    await relay.mend();
    expect(reply).toMatchObject({ status: 503, body: { code: "unavailable" } });
  });

  test("health is 200 again once it is back", async () => {
    const { relay, visitor } = await startBehindRelay();
    relay.cut();
    await visitor.get("/health");
    await relay.mend();
    expect((await visitor.get("/health")).status).toBe(200);
  });

  test("a job that ends is recorded once it is back", async () => {
    const { relay, jobs, visitor } = await startBehindRelay();
    await jobs.createQueue("errand");
    const id = await jobs.send("errand", {});
    await new Promise((resolve) => jobs.work("errand", async () => resolve(relay.cut())));
    await visitor.get("/health");
    await relay.mend();

    const state = async () => (await jobs.getJobById("errand", id)).state;
    await expect.poll(state, { timeout: 10_000 }).toBe("completed");
  });
});
