import { runner } from "node-pg-migrate";
import { MIGRATIONS_DIRECTORY } from "../paths";

/** Instances that start together take turns, so each migration runs once. */
export async function migrate(databaseUrl: string): Promise<void> {
  await runner({
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    direction: "up",
    migrationsTable: "migrations",
    advisoryLockMode: "wait",
    singleTransaction: true,
    log: () => undefined,
  });
}
