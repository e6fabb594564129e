import DataLoader from "dataloader";

export type LookUp<Row> = (id: string) => Promise<Row | undefined>;

/** The ids in $1. The subquery hides how many they are, or each number would be planned afresh. */
export function anyOfIds(type: "uuid" | "text"): string {
  return `ANY (ARRAY(SELECT unnest($1::${type}[])))`;
}

/**
 * Look-ups made in one turn of the event loop share one query. It starts after the last of them
 * and nothing is kept, so each answer is as fresh as a query of its own would be.
 */
export function lookUpTogether<Row extends { id: string }>(
  readRows: (ids: string[]) => Promise<Row[]>,
): LookUp<Row> {
  const loader = new DataLoader<string, Row | undefined>(
    async (ids) => {
      const rows = await readRows([...new Set(ids)]);
      const rowsById = new Map(rows.map((row) => [row.id, row]));
      return ids.map((id) => rowsById.get(id));
    },
    { cache: false, batchScheduleFn: (dispatch) => setImmediate(dispatch) },
  );
  return (id) => loader.load(id);
}
