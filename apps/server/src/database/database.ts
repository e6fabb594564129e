import { Injectable, type OnApplicationShutdown } from "@nestjs/common";
import type { Pool, PoolClient, PoolConfig } from "pg";
import { Log } from "../platform/log";
import { Settings } from "../platform/settings";
import { isOutage } from "./outage";
import { createPool } from "./pool";
import { Sql } from "./sql";

const TIMEOUTS: PoolConfig = {
  // Both are under the app's 15 s. The second covers a database that has stopped answering.
  statement_timeout: 10_000,
  query_timeout: 11_000,
  // Frees the rows that were locked by an instance which froze or lost its network.
  idle_in_transaction_session_timeout: 60_000,
};

/** Returns whether it worked. Its own error would only hide the one that led here. */
function rollBack(client: PoolClient): Promise<boolean> {
  return client.query("ROLLBACK").then(
    () => true,
    () => false,
  );
}

@Injectable()
export class Database extends Sql implements OnApplicationShutdown {
  readonly pool: Pool;

  constructor(settings: Settings, log: Log) {
    const pool = createPool(settings.databaseUrl, TIMEOUTS);
    super(pool);
    this.pool = pool;

    // The pool handles only idle connections' errors, and an unhandled one would end the process.
    pool.on("connect", (client) => {
      client.on("error", (error) => log.error("A database connection was lost", error));
    });
  }

  async transaction<Result>(work: (sql: Sql) => Promise<Result>): Promise<Result> {
    const client = await this.pool.connect();
    let isBroken = false;
    try {
      await client.query("BEGIN");
      const result = await work(new Sql(client));
      await client.query("COMMIT");
      return result;
    } catch (error) {
      // A broken connection is closed and not reused, which rolls back as well.
      isBroken = isOutage(error) || !(await rollBack(client));
      throw error;
    } finally {
      client.release(isBroken);
    }
  }

  async onApplicationShutdown(): Promise<void> {
    await this.pool.end();
  }
}
