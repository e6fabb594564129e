import { Injectable, type OnApplicationShutdown } from "@nestjs/common";
import type { Pool } from "pg";
import { Log } from "../platform/log";
import { Settings } from "../platform/settings";
import { createPool } from "./pool";
import { Sql } from "./sql";

@Injectable()
export class Database extends Sql implements OnApplicationShutdown {
  readonly pool: Pool;

  constructor(settings: Settings, log: Log) {
    const pool = createPool(settings.databaseUrl);
    super(pool);
    this.pool = pool;

    // An unheard error event would end the process. The pool replaces a lost connection by itself.
    pool.on("connect", (client) => {
      client.on("error", (error) => log.error("A database connection was lost", error));
    });
    pool.on("error", () => undefined);
  }

  async transaction<Result>(work: (sql: Sql) => Promise<Result>): Promise<Result> {
    const client = await this.pool.connect();
    try {
      await client.query("BEGIN");
      const result = await work(new Sql(client));
      await client.query("COMMIT");
      return result;
    } catch (error) {
      await client.query("ROLLBACK");
      throw error;
    } finally {
      client.release();
    }
  }

  async onApplicationShutdown(): Promise<void> {
    await this.pool.end();
  }
}
