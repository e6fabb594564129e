import { type Page, pageQuerySchema } from "@savana/core";
import type { z } from "zod";
import { invalidInput } from "./refusal";

/** A cursor holds the sort values of the last row of the page before. */
export function writeCursor(place: unknown): string {
  return Buffer.from(JSON.stringify(place)).toString("base64url");
}

export function readCursor<Place>(
  cursor: string | undefined,
  schema: z.ZodType<Place>,
): Place | undefined {
  if (cursor === undefined) return undefined;
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, "base64url").toString()));
  } catch {
    throw invalidInput({ cursor: "invalid" });
  }
}

const USUAL_PAGE_SIZE = pageQuerySchema.parse({}).limit;

/**
 * PostgreSQL plans a query afresh each time while its LIMIT is a parameter, which doubles its work.
 * So where one plan suits all values, the page size that nearly everyone asks for goes in the text.
 */
export function fixedRowLimit(limit: number): string | undefined {
  return limit === USUAL_PAGE_SIZE ? `${USUAL_PAGE_SIZE + 1}` : undefined;
}

/** Makes a page from rows read with `LIMIT limit + 1`. The extra row tells that more follow. */
export function toPage<Row>(rows: Row[], limit: number, placeOf: (row: Row) => unknown): Page<Row> {
  const items = rows.slice(0, limit);
  const last = items.at(-1);
  if (rows.length <= limit || last === undefined) return { items, nextCursor: null };
  return { items, nextCursor: writeCursor(placeOf(last)) };
}
