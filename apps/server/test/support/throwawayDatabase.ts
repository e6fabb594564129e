import { randomUUID } from "node:crypto";
import pg from "pg";

export interface ThrowawayDatabase {
  url: string;
  drop(): Promise<void>;
}

function withDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

/** Runs a statement on the server behind `databaseUrl`, whether or not that database exists. */
export async function administer(databaseUrl: string, statement: string): Promise<pg.QueryResult> {
  const client = new pg.Client(withDatabaseName(databaseUrl, "postgres"));
  await client.connect();
  try {
    return await client.query(statement);
  } finally {
    await client.end();
  }
}

export async function createDatabase(databaseUrl: string, name: string): Promise<void> {
  const identifier = pg.escapeIdentifier(name);
  await administer(databaseUrl, `CREATE DATABASE ${identifier} ENCODING 'UTF8' TEMPLATE template0`);
}

export async function createThrowawayDatabase(databaseUrl: string): Promise<ThrowawayDatabase> {
  const name = `savana_test_${randomUUID().replaceAll("-", "")}`;
  await createDatabase(databaseUrl, name);
  return {
    url: withDatabaseName(databaseUrl, name),
    drop: async () => void (await administer(databaseUrl, `DROP DATABASE ${name} WITH (FORCE)`)),
  };
}
