import type { Pool, QueryConfig, QueryResult } from "pg";

/**
 * Does what `pool.query` does. That, and a client's promise, leave each result reachable from
 * objects that V8 treats as long-lived, so that under load the process grows by 100 MB.
 */
export async function queryPool(pool: Pool, query: QueryConfig): Promise<QueryResult> {
  const client = await pool.connect();
  let hasFailed = true;
  try {
    const result = await new Promise<QueryResult>((resolve, reject) => {
      client.query(query, (error, answer) => (error ? reject(error) : resolve(answer)));
    });
    hasFailed = false;
    return result;
  } finally {
    // After a failure the connection is closed and not reused.
    client.release(hasFailed);
  }
}
