import type { Page, PageQuery } from "@savana/core";
import { refuse } from "./routing";

/** One page of a sorted list. The cursor is the id of the last item of the page before. */
export function toPage<Item extends { id: string }>(
  sorted: Item[],
  { cursor, limit }: PageQuery,
): Page<Item> {
  const start = sorted.findIndex((item) => item.id === cursor) + 1;
  if (cursor && start === 0) refuse(422, "invalid_input", { fields: { cursor: "invalid" } });

  const items = sorted.slice(start, start + limit);
  const last = items.at(-1);
  return { items, nextCursor: last && last !== sorted.at(-1) ? last.id : null };
}
