import { idSchema, instantSchema, type PageQuery } from "@savana/core";
import { z } from "zod";
import type { SqlValues } from "../database/sql";
import { readCursor } from "../http/paging";

const timeCursorSchema = z.tuple([instantSchema, idSchema]);

/**
 * Ends a query, after its WHERE conditions, so that it reads one page. The id keeps rows with equal
 * sort values apart. The sort value is a time, unless `cursorSchema` says otherwise.
 */
export function pageBy(
  [sortValue, id, direction]: [sortValue: string, id: string, direction: "ASC" | "DESC"],
  { cursor, limit }: PageQuery,
  values: SqlValues,
  cursorSchema: z.ZodType<unknown[]> = timeCursorSchema,
): string {
  const after = readCursor(cursor, cursorSchema)?.map((value) => values.add(value));
  const beyond = direction === "ASC" ? ">" : "<";
  return `${after ? `AND (${sortValue}, ${id}) ${beyond} (${after.join(", ")})` : ""}
    ORDER BY ${sortValue} ${direction}, ${id} ${direction} LIMIT ${values.add(limit + 1)}`;
}

/** The cursor of a list that is ordered by a serial number. */
export function readNumberCursor({ cursor }: PageQuery): number | undefined {
  return readCursor(cursor, z.int());
}
