import { hash } from "node:crypto";
import type { Pool, PoolClient, QueryResult } from "pg";

type Statement = string | { name: string; text: string };

/**
 * Names a statement, so that each connection parses it once and may reuse its plan. A connection
 * keeps every one that it has run, so use this only for fixed texts on the busiest routes.
 */
export function prepared(text: string): Statement {
  return { name: hash("sha1", text), text };
}

/** Runs SQL on the pool or inside a transaction. Values go in `values`, never into the text. */
export class Sql {
  constructor(private readonly connection: Pool | PoolClient) {}

  async rows<Row>(statement: Statement, values: unknown[] = []): Promise<Row[]> {
    return (await this.query(statement, values)).rows as Row[];
  }

  async firstRow<Row>(statement: Statement, values: unknown[] = []): Promise<Row | undefined> {
    return (await this.rows<Row>(statement, values))[0];
  }

  /** For a statement that always gives a row, such as an INSERT with RETURNING. */
  async oneRow<Row>(statement: Statement, values: unknown[] = []): Promise<Row> {
    const row = await this.firstRow<Row>(statement, values);
    if (row === undefined) throw new Error("The statement gave no row");
    return row;
  }

  /** Returns how many rows were changed. */
  async run(statement: Statement, values: unknown[] = []): Promise<number> {
    return (await this.query(statement, values)).rowCount ?? 0;
  }

  private query(statement: Statement, values: unknown[]): Promise<QueryResult> {
    const config = typeof statement === "string" ? { text: statement } : statement;
    return this.connection.query({ ...config, values });
  }
}

/** Collects the values of a statement whose conditions vary. */
export class SqlValues {
  readonly list: unknown[] = [];

  /** Returns the value's placeholder, such as "$2". */
  add(value: unknown): string {
    return `$${this.list.push(value)}`;
  }
}
