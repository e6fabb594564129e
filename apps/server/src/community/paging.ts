import { idSchema, instantSchema, type Page, type PageQuery } from "@savana/core";
import { z } from "zod";
import type { SqlValues } from "../database/sql";
import { readCursor, toPage } from "../http/paging";

const momentPlaceSchema = z.tuple([instantSchema, idSchema]);

/**
 * Ends a query, after its WHERE conditions, so that it reads one page. `order` names a moment and
 * an id, and the id keeps rows with equal moments apart.
 */
export function pageByMoment(
  order: [moment: string, id: string, direction: "ASC" | "DESC"],
  { cursor, limit }: PageQuery,
  values: SqlValues,
): string {
  const [moment, id, direction] = order;
  const after = readCursor(cursor, momentPlaceSchema)?.map((value) => values.add(value));
  const beyond = direction === "ASC" ? ">" : "<";
  return `${after ? `AND (${moment}, ${id}) ${beyond} (${after.join(", ")})` : ""}
    ORDER BY ${moment} ${direction}, ${id} ${direction} LIMIT ${values.add(limit + 1)}`;
}

/** The cursor of a list that is ordered by a serial number. */
export function readNumberCursor({ cursor }: PageQuery): number | undefined {
  return readCursor(cursor, z.int());
}

/** A row with its sort value, which the reply leaves out. */
export type Placed<Item, Place = number> = Item & { place: Place };

export function withoutPlace<Item>({ place: _place, ...item }: Placed<Item, unknown>): Item {
  return item as Item;
}

export function toPageByPlace<Item>(rows: Placed<Item, unknown>[], limit: number): Page<Item> {
  const { items, nextCursor } = toPage(rows, limit, (row) => row.place);
  return { items: items.map((row) => withoutPlace<Item>(row)), nextCursor };
}
