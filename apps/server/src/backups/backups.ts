import { execFile, type ExecFileException } from "node:child_process";
import { mkdir, mkdtemp, readdir, rename, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";
import { deletedAccountIds } from "../accounts/deletionMarkers";
import { migrate } from "../database/migrate";
import { createPool } from "../database/pool";
import { Sql } from "../database/sql";
import type { Settings } from "../platform/settings";
import { recordRestore } from "../sync/restores";

type Installation = Pick<Settings, "databaseUrl" | "mediaDirectory">;

const DATABASE_FILE = "database.dump";
const MEDIA_FILE = "media.tar";
const BACKUPS_KEPT = 2;
const BACKUP_NAME = /^savana-\d{8}T\d{9}Z$/;
const UNFINISHED_NAME = /^savana-\w+\.unfinished$/;

const run = promisify(execFile);

/** The password goes in the environment, which neither `ps` nor an error message shows. */
async function runOnDatabase(databaseUrl: string, program: string, args: string[]): Promise<void> {
  const url = new URL(databaseUrl);
  const env = {
    ...process.env,
    PGPASSWORD: decodeURIComponent(url.password) || process.env.PGPASSWORD,
  };
  url.password = "";
  await run(program, ["--no-password", "--dbname", url.href, ...args], { env });
}

async function archiveMedia(
  operation: "--create" | "--update",
  archive: string,
  mediaDirectory: string,
): Promise<void> {
  try {
    await run("tar", [operation, "--file", archive, "--directory", mediaDirectory, "."]);
  } catch (error) {
    // GNU tar's status 1 means only that a file changed meanwhile, such as an upload under way.
    if ((error as ExecFileException).code !== 1) throw error;
  }
}

async function removeAllButNewest(folder: string, pattern: RegExp, kept: number): Promise<void> {
  const newestFirst = (await readdir(folder))
    .filter((name) => pattern.test(name))
    .sort()
    .reverse();
  for (const name of newestFirst.slice(kept))
    await rm(path.join(folder, name), { recursive: true });
}

/** Adds a backup to `folder` and returns its path. Old ones are removed only once it is whole. */
export async function backUp(from: Installation, folder: string): Promise<string> {
  const backup = path.resolve(folder, `savana-${new Date().toISOString().replace(/\W/g, "")}`);
  const unfinished = `${backup}.unfinished`;
  const [dump, archive] = [path.join(unfinished, DATABASE_FILE), path.join(unfinished, MEDIA_FILE)];
  await mkdir(unfinished, { recursive: true, mode: 0o700 });
  try {
    // Editors may add and replace files meanwhile, so the media is read on both sides of the dump.
    await archiveMedia("--create", archive, from.mediaDirectory);
    await runOnDatabase(from.databaseUrl, "pg_dump", ["--format", "custom", "--file", dump]);
    await archiveMedia("--update", archive, from.mediaDirectory);
    await run("sync", [archive]);
    await rename(unfinished, backup);
  } finally {
    await removeAllButNewest(folder, UNFINISHED_NAME, 0);
  }
  await removeAllButNewest(folder, BACKUP_NAME, BACKUPS_KEPT);
  return backup;
}

async function requireNoOtherClient(sql: Sql): Promise<void> {
  const client = await sql.firstRow(
    `SELECT pid FROM pg_stat_activity
     WHERE datname = current_database() AND backend_type = 'client backend' AND pid <> pg_backend_pid()`,
  );
  if (client) throw new Error("The database is in use. Stop every instance first.");
}

async function extractMedia(archive: string, mediaDirectory: string): Promise<void> {
  // Read through first, so that a damaged archive overwrites no file with half of one.
  await run("tar", ["--list", "--file", archive], { maxBuffer: Infinity });
  await mkdir(mediaDirectory, { recursive: true });
  await run("tar", ["--extract", "--file", archive, "--directory", mediaDirectory]);
}

/** In one transaction, so that a failure leaves the database as it was. */
async function replaceDatabase(dump: string, databaseUrl: string): Promise<void> {
  const directory = await mkdtemp(path.join(tmpdir(), "savana-restore-"));
  const script = path.join(directory, "restore.sql");
  try {
    await run("pg_restore", ["--no-owner", "--no-privileges", "--file", script, dump]);
    await runOnDatabase(databaseUrl, "psql", [
      "--no-psqlrc",
      "--single-transaction",
      "--variable=ON_ERROR_STOP=1",
      "--command=DROP SCHEMA IF EXISTS public, pgboss CASCADE; CREATE SCHEMA public",
      `--file=${script}`,
    ]);
  } finally {
    await rm(directory, { recursive: true });
  }
}

/** Puts a backup's media files back, and replaces the database's contents with the backup's. */
export async function restore(backup: string, to: Installation): Promise<void> {
  const pool = createPool(to.databaseUrl);
  const sql = new Sql(pool);
  try {
    await requireNoOtherClient(sql);
    await extractMedia(path.resolve(backup, MEDIA_FILE), to.mediaDirectory);
    await replaceDatabase(path.resolve(backup, DATABASE_FILE), to.databaseUrl);
    await migrate(to.databaseUrl);
    await recordRestore(sql);
    // Accounts that were deleted after the backup stay deleted.
    const deletedIds = await deletedAccountIds(to.mediaDirectory);
    await sql.run("DELETE FROM users WHERE id = ANY ($1)", [deletedIds]);
    await sql.run("INSERT INTO deleted_accounts SELECT unnest($1::uuid[]) ON CONFLICT DO NOTHING", [
      deletedIds,
    ]);
    await sql.run("ANALYZE");
  } finally {
    await pool.end();
  }
}
