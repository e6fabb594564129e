import { runner } from "node-pg-migrate";
import { MIGRATIONS_DIRECTORY } from "../../src/paths";

/** Gives an empty database the tables of 1.0.0, which had seven migrations. */
export async function makeRelease1Database(databaseUrl: string): Promise<void> {
  await runner({
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    migrationsTable: "migrations",
    direction: "up",
    count: 7,
    log: () => undefined,
  });
}
