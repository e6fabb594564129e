import { mkdir, mkdtemp, readdir, readFile, rm, truncate, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { runner } from "node-pg-migrate";
import pg from "pg";
import { beforeEach, describe, expect, onTestFinished, test } from "vitest";
import { backUp, restore } from "../src/backups/backups";
import { migrate } from "../src/database/migrate";
import { MIGRATIONS_DIRECTORY } from "../src/paths";
import { runCommand } from "./support/runCommand";
import { startInstance, startTestServer } from "./support/testServer";
import { createThrowawayDatabase } from "./support/throwawayDatabase";

const { settings } = await startTestServer();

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

  test("a restore does not bring back an account that was deleted since", async () => {
    await site.query("DELETE FROM users");
    await restore(backup, site);
    expect(await site.query(NAMES)).toEqual([]);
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

describe("a backup from 1.0.0, restored over a later database", () => {
  async function restoredAfter(fill) {
    const site = await emptyInstallation();
    const release = { dir: MIGRATIONS_DIRECTORY, migrationsTable: "migrations", count: 7 };
    await runner({
      ...release,
      databaseUrl: site.databaseUrl,
      direction: "up",
      log: () => undefined,
    });
    await fill(site);
    const backup = await backUp(site, site.folder);
    await migrate(site.databaseUrl);
    await restore(backup, site);
    return site;
  }

  test("has each name visible and on one line, with its joiner", async () => {
    const site = await restoredAfter(async ({ query }) => {
      for (const name of ["ශ්\u200Dරී", "Two\nlines", "\u200B\u3164"]) await query(ADD_MEMBER, name);
    });
    expect(await site.query(NAMES)).toEqual(["ශ්\u200Dරී", "Two lines", "දහම් මිතුරෙක්"]);
  });

  test("keeps a note that had nothing visible, as an ellipsis", async () => {
    const site = await restoredAfter(async ({ query }) => {
      const [userId] = await query(ADD_MEMBER, "Early");
      const [itemId] = await query("INSERT INTO content_items (kind) VALUES ('talk') RETURNING id");
      await query(
        "INSERT INTO notes VALUES (gen_random_uuid(), $1, $2, 0, $3, now(), now())",
        userId,
        itemId,
        "\u200B",
      );
    });
    expect(await site.query("SELECT text FROM notes")).toEqual(["…"]);
  });
});
