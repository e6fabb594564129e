import pg from "pg";
import { onTestFinished, vi } from "vitest";
import type { Settings } from "../../src/platform/settings";

interface OpenTransaction {
  untilItBlocks(): Promise<unknown>;
  commit(): Promise<unknown>;
}

const LOCKS_WAITING_FOR_US = `
  SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid))`;

/** Runs a statement in a transaction that stays open, so that a request can be caught halfway. */
export async function holdOpen(
  { databaseUrl }: Settings,
  statement: string,
  values: unknown[] = [],
): Promise<OpenTransaction> {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query("BEGIN");
  await client.query(statement, values);
  return {
    untilItBlocks: () =>
      vi.waitUntil(async () => (await client.query(LOCKS_WAITING_FOR_US)).rowCount, 10_000),
    commit: () => client.query("COMMIT"),
  };
}
