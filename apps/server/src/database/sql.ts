import type { Pool, PoolClient } from "pg";

/** Runs SQL on the pool or inside a transaction. Values go in `values`, never into the text. */
export class Sql {
  constructor(private readonly connection: Pool | PoolClient) {}

  async rows<Row>(text: string, values: unknown[] = []): Promise<Row[]> {
    return (await this.connection.query({ text, values })).rows as Row[];
  }

  async firstRow<Row>(text: string, values: unknown[] = []): Promise<Row | undefined> {
    return (await this.rows<Row>(text, values))[0];
  }

  /** For a statement that always gives a row, such as an INSERT with RETURNING. */
  async oneRow<Row>(text: string, values: unknown[] = []): Promise<Row> {
    const row = await this.firstRow<Row>(text, values);
    if (row === undefined) throw new Error("The statement gave no row");
    return row;
  }

  /** Returns how many rows were changed. */
  async run(text: string, values: unknown[] = []): Promise<number> {
    return (await this.connection.query({ text, values })).rowCount ?? 0;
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
