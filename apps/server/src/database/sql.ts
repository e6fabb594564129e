import type { QueryConfig, QueryResult } from "pg";

interface Connection {
  query(query: QueryConfig): Promise<QueryResult>;
}

const statementNames = new Map<string, string>();

function statementName(text: string): string {
  const name = statementNames.get(text) ?? `statement_${statementNames.size}`;
  statementNames.set(text, name);
  return name;
}

/**
 * Runs SQL on the pool or inside a transaction. Each distinct text is prepared once per connection,
 * so values always go in `values` and never into the text.
 */
export class Sql {
  constructor(private readonly connection: Connection) {}

  async rows<Row>(text: string, values: unknown[] = []): Promise<Row[]> {
    return (await this.query(text, values)).rows as Row[];
  }

  /** For a query whose best plan depends so much on its values that none should be reused. */
  async rowsPlannedAfresh<Row>(text: string, values: unknown[]): Promise<Row[]> {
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
    return (await this.query(text, values)).rowCount ?? 0;
  }

  private query(text: string, values: unknown[]): Promise<QueryResult> {
    return this.connection.query({ name: statementName(text), text, values });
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
