import { refreshSearchKeys } from "../../content/searchIndex";
import type { Sql } from "../../database/sql";
import { invalidInput } from "../../http/refusal";

interface Placement {
  itemId: string;
  seriesId: string;
  /** Null for an item that is new to the series. */
  from: number | null;
  /** Null for the end of the series. */
  to: number | null;
}

/** Returns the item's position. If another part has it, the parts in between move by one. */
export async function makeRoomInSeries(
  sql: Sql,
  { itemId, seriesId, from, to }: Placement,
): Promise<number> {
  const others = await sql.firstRow<{ end: number; isTaken: boolean | null }>(
    `SELECT coalesce(max(series_position), 0) + 1 AS "end", bool_or(series_position = $3) AS "isTaken"
     FROM series LEFT JOIN content_items item ON item.series_id = series.id AND item.id <> $2
     WHERE series.id = $1 GROUP BY series.id`,
    [seriesId, itemId, to],
  );
  if (!others) throw invalidInput({ seriesId: "invalid" });
  if (to === null) return others.end;
  if (!others.isTaken) return to;

  const vacant = from ?? others.end;
  const moved = await sql.rows<{ id: string }>(
    `UPDATE content_items SET series_position = series_position + $3
     WHERE series_id = $1 AND id <> $2 AND series_position BETWEEN $4 AND $5 RETURNING id`,
    [seriesId, itemId, Math.sign(vacant - to), Math.min(to, vacant), Math.max(to, vacant)],
  );
  const movedIds = moved.map(({ id }) => id);
  await refreshSearchKeys(sql, movedIds);
  return to;
}

export async function hasTiedPosition(sql: Sql, itemIds: string[]): Promise<boolean> {
  const tie = await sql.firstRow(
    `SELECT series_id FROM content_items WHERE series_id IS NOT NULL
     GROUP BY series_id, series_position HAVING count(*) > 1 AND bool_or(id = ANY ($1)) LIMIT 1`,
    [itemIds],
  );
  return tie !== undefined;
}

export async function seriesIds(sql: Sql): Promise<Set<string>> {
  const series = await sql.rows<{ id: string }>("SELECT id FROM series");
  return new Set(series.map(({ id }) => id));
}
