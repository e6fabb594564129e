import pg from "pg";

const { DATE, INT8, TIMESTAMPTZ } = pg.types.builtins;
const parseTimestamp = pg.types.getTypeParser(TIMESTAMPTZ) as (text: string) => Date;

/** A pool whose rows hold dates, moments and counts in the form that the API sends. */
export function createPool(databaseUrl: string, options: pg.PoolConfig = {}): pg.Pool {
  const types = new pg.TypeOverrides();
  types.setTypeParser(DATE, (text) => text);
  types.setTypeParser(INT8, Number);
  types.setTypeParser(TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    types,
    connectionTimeoutMillis: 10_000,
    ...options,
  });
  // An unhandled error event would end the process. The pool replaces a lost connection by itself.
  pool.on("error", () => undefined);
  return pool;
}
