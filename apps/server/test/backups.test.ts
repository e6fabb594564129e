import { mkdir, mkdtemp, readdir, readFile, rm, truncate, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import pg from "pg";
import { beforeEach, describe, expect, onTestFinished, test } from "vitest";
import { backUp, restore } from "../src/backups/backups";
import { migrate } from "../src/database/migrate";
import { holdOpen } from "./support/holdOpen";
import { makeRelease1Database } from "./support/release1Database";
import { runCommand } from "./support/runCommand";
import { startInstance, startTestServer } from "./support/testServer";
import { createThrowawayDatabase } from "./support/throwawayDatabase";

const { settings, member } = await startTestServer();

/** An empty database and media folder, which nothing stays connected to. */
async function emptyInstallation() {
  const database = await createThrowawayDatabase(process.env.DATABASE_URL);
  const directory = await mkdtemp(path.join(tmpdir(), "savana-backups-"));
  onTestFinished(() => Promise.all([database.drop(), rm(directory, { recursive: true })]));
  const mediaDirectory = path.join(directory, "media");
  await mkdir(mediaDirectory);

  async function connect() {
    const client = new pg.Client(database.url);
    await client.connect();
    return client;
  }
  /** The first column of the statement's rows. */
  async function query(text, ...values) {
    const client = await connect();
    const { rows } = await client
      .query({ text, values, rowMode: "array" })
      .finally(() => client.end());
    return rows.map(([value]) => value);
  }
  return {
    databaseUrl: database.url,
    mediaDirectory,
    folder: path.join(directory, "backups"),
    connect,
    query,
  };
}

const ADD_MEMBER =
  "INSERT INTO users (email, display_name) VALUES (gen_random_uuid(), $1) RETURNING id";
const NAMES = "SELECT display_name FROM users ORDER BY created_at";

describe("with a backup of one member and one recording", () => {
  let site, backup;
  beforeEach(async () => {
    site = await emptyInstallation();
    await migrate(site.databaseUrl);
    await site.query(ADD_MEMBER, "Early");
    await writeFile(path.join(site.mediaDirectory, "talk.mp3"), "sound".repeat(1000));
    backup = await backUp(site, site.folder);
  });

  test("the two commands move everything to an empty installation", async () => {
    const fresh = await emptyInstallation();
    const printed = await runCommand(site, "backup", site.folder);
    await runCommand(fresh, "restore", printed.trim().split(" ").at(-1));
    expect(await fresh.query(NAMES)).toEqual(["Early"]);
    expect(await readFile(path.join(fresh.mediaDirectory, "talk.mp3"))).toHaveLength(5000);
  });

  test("a restore replaces what the database holds", async () => {
    await site.query(ADD_MEMBER, "Late");
    await restore(backup, site);
    expect(await site.query(NAMES)).toEqual(["Early"]);
  });

  test("a restore is recorded, which makes phones send everything again", async () => {
    await restore(backup, site);
    expect(await site.query("SELECT id FROM restores")).toHaveLength(1);
  });

  test("a restore is refused while an instance is connected", async () => {
    const instance = await site.connect();
    await expect(restore(backup, site).finally(() => instance.end())).rejects.toThrow(
      "Stop every instance",
    );
  });

  test.each(["database.dump", "media.tar"])(
    "a restore from a damaged %s changes nothing",
    async (file) => {
      await site.query(ADD_MEMBER, "Late");
      await truncate(path.join(backup, file), 3000);
      await expect(restore(backup, site)).rejects.toThrow(file);
      expect(await site.query(NAMES)).toEqual(["Early", "Late"]);
      expect(await readFile(path.join(site.mediaDirectory, "talk.mp3"))).toHaveLength(5000);
    },
  );

  test.each(["databaseUrl", "mediaDirectory"])(
    "a backup that fails on its %s leaves only the earlier one",
    async (setting) => {
      const broken = { ...site, [setting]: `${site[setting]}_missing` };
      await expect(backUp(broken, site.folder)).rejects.toThrow("_missing");
      expect(await readdir(site.folder)).toEqual([path.basename(backup)]);
    },
  );

  test("a backup holds both versions of a recording that is replaced while it runs", async () => {
    const lock = await holdOpen(site, "LOCK TABLE content_items");
    const running = backUp(site, site.folder);
    await lock.untilItBlocks();
    await writeFile(path.join(site.mediaDirectory, "better.mp3"), "sound");
    await rm(path.join(site.mediaDirectory, "talk.mp3"));
    await lock.commit();

    const fresh = await emptyInstallation();
    await restore(await running, fresh);

    expect(await readdir(fresh.mediaDirectory)).toEqual(
      expect.arrayContaining(["better.mp3", "talk.mp3"]),
    );
  });

  test("the two newest backups are kept", async () => {
    const newest = [await backUp(site, site.folder), await backUp(site, site.folder)];
    expect(await readdir(site.folder)).toEqual(newest.map((each) => path.basename(each)));
  });
});

test("an instance starts on the restored backup of a running one", async () => {
  const site = await emptyInstallation();
  await restore(await backUp(settings, site.folder), site);
  const instance = await startInstance({ ...settings, databaseUrl: site.databaseUrl });
  onTestFinished(() => instance.close());
  expect((await fetch(`${await instance.getUrl()}/content`)).status).toBe(200);
});

test("an account deleted after the backup stays deleted, even in a new database", async () => {
  const [leaver, site] = [await member(), await emptyInstallation()];
  const backup = await backUp(settings, site.folder);
  await leaver.delete("/account");

  await restore(backup, { ...settings, databaseUrl: site.databaseUrl });

  expect(await site.query("SELECT id FROM users")).toEqual([]);
  expect(await site.query("SELECT id FROM deleted_accounts")).toEqual([leaver.id]);
});

test("a backup from 1.0.0 is migrated as it is restored", async () => {
  const site = await emptyInstallation();
  await makeRelease1Database(site.databaseUrl);
  const backup = await backUp(site, site.folder);
  await migrate(site.databaseUrl);
  const migrations = await site.query("SELECT name FROM migrations");

  await restore(backup, site);

  expect(await site.query("SELECT name FROM migrations")).toEqual(migrations);
});
