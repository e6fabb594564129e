import pg from "pg";
import { administer, createDatabase } from "../apps/server/test/support/throwawayDatabase";

/** Creates the database if it is missing, or ends the process with what to do about it. */
export async function ensureDatabase(databaseUrl: string): Promise<void> {
  try {
    const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
    const lookup = `SELECT 1 FROM pg_database WHERE datname = ${pg.escapeLiteral(name)}`;
    const { rowCount } = await administer(databaseUrl, lookup);
    if (rowCount === 0) await createDatabase(databaseUrl, name);
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    console.error(
      `Cannot use PostgreSQL (${message || code}): start it, or copy .env.example to .env and set DATABASE_URL to a role that may create databases.`,
    );
    process.exit(1);
  }
}
