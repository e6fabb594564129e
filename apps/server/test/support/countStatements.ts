import pg from "pg";
import { vi } from "vitest";

/** How many statements the server's repositories send to PostgreSQL during `action`. */
export async function countStatements(action: () => Promise<unknown>): Promise<number> {
  const query = vi.spyOn(pg.Client.prototype, "query");
  try {
    await action();
    // The job queue, which polls by itself, passes its text as a plain string.
    return query.mock.calls.filter(([statement]) => typeof statement !== "string").length;
  } finally {
    query.mockRestore();
  }
}
