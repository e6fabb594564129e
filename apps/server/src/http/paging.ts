import type { Page } from "@savana/core";
import type { z } from "zod";
import { invalidInput } from "./refusal";

/** A cursor holds the sort values of the last row of the page before. */
export function writeCursor(sortKey: unknown): string {
  return Buffer.from(JSON.stringify(sortKey)).toString("base64url");
}

export function readCursor<SortKey>(
  cursor: string | undefined,
  schema: z.ZodType<SortKey>,
): SortKey | undefined {
  if (cursor === undefined) return undefined;
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, "base64url").toString()));
  } catch {
    throw invalidInput({ cursor: "invalid" });
  }
}

/** Makes a page from rows read with `LIMIT limit + 1`. The extra row tells that more follow. */
export function toPage<Row>(
  rows: Row[],
  limit: number,
  sortKeyOf: (row: Row) => unknown,
): Page<Row> {
  const items = rows.slice(0, limit);
  const last = items.at(-1);
  if (rows.length <= limit || last === undefined) return { items, nextCursor: null };
  return { items, nextCursor: writeCursor(sortKeyOf(last)) };
}
