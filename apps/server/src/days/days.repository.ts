import { Injectable } from "@nestjs/common";
import type { ContentSummary, DayChange, DayFields, EditorDay, MonasteryDay } from "@savana/core";
import pg from "pg";
import { SUMMARY_COLUMNS, SUMMARY_TABLES } from "../content/contentSql";
import { Database } from "../database/database";
import { requireUnchanged } from "../editor/versions";
import { invalidInput } from "../http/refusal";

function refuseUnknownItem(error: unknown): never {
  const isUnknown =
    error instanceof pg.DatabaseError && error.constraint === "monastery_days_item_id_fkey";
  throw isUnknown ? invalidInput({ itemId: "invalid" }) : error;
}

function valuesOf(day: DayFields): unknown[] {
  const { heldOn, isPoya, titleSi, titleEn, descriptionSi, descriptionEn, itemId } = day;
  return [heldOn, isPoya, titleSi, titleEn, descriptionSi, descriptionEn, itemId];
}

@Injectable()
export class DaysRepository {
  constructor(private readonly database: Database) {}

  /** Two years back and one ahead. Past days only mark a calendar, so they have no words or talk. */
  async around(today: string): Promise<MonasteryDay[]> {
    const days = await this.database.rows<DayFields & { id: string }>(
      `SELECT id, held_on AS "heldOn", is_poya AS "isPoya", title_si AS "titleSi", title_en AS "titleEn",
         CASE WHEN held_on >= $1::date THEN description_si END AS "descriptionSi",
         CASE WHEN held_on >= $1::date THEN description_en END AS "descriptionEn",
         CASE WHEN held_on >= $1::date THEN item_id END AS "itemId"
       FROM monastery_days
       WHERE held_on BETWEEN $1::date - interval '2 years' AND $1::date + interval '1 year'
       ORDER BY held_on, is_poya DESC, id`,
      [today],
    );
    const items = await this.database.rows<ContentSummary>(
      `SELECT ${SUMMARY_COLUMNS} FROM ${SUMMARY_TABLES} WHERE id = ANY ($1) AND status = 'published'`,
      [days.map((day) => day.itemId)],
    );
    return days.map(({ itemId, ...day }) => ({
      ...day,
      item: items.find((item) => item.id === itemId) ?? null,
    }));
  }

  inYear(year: number): Promise<EditorDay[]> {
    return this.database.rows(
      `SELECT day.id, held_on AS "heldOn", is_poya AS "isPoya", day.version,
         day.title_si AS "titleSi", day.title_en AS "titleEn",
         day.description_si AS "descriptionSi", day.description_en AS "descriptionEn",
         item_id AS "itemId", item.title_si AS "itemTitleSi", item.title_en AS "itemTitleEn"
       FROM monastery_days day LEFT JOIN content_items item ON item.id = day.item_id
       WHERE extract(year FROM held_on) = $1 ORDER BY held_on, is_poya DESC, day.id`,
      [year],
    );
  }

  add(day: DayFields): Promise<{ id: string }> {
    return this.database
      .oneRow<{ id: string }>(
        `INSERT INTO monastery_days (held_on, is_poya, title_si, title_en, description_si, description_en, item_id)
         VALUES ($1, $2, $3, $4, $5, $6, $7) RETURNING id`,
        valuesOf(day),
      )
      .catch(refuseUnknownItem);
  }

  save(id: string, day: DayChange): Promise<void> {
    return this.database
      .transaction(async (sql) => {
        const replaced = await sql.firstRow<{ version: number }>(
          `UPDATE monastery_days
           SET held_on = $1, is_poya = $2, title_si = $3, title_en = $4, description_si = $5,
             description_en = $6, item_id = $7, version = version + 1
           WHERE id = $8 RETURNING version - 1 AS version`,
          [...valuesOf(day), id],
        );
        requireUnchanged(replaced, day.version);
      })
      .catch(refuseUnknownItem);
  }

  async delete(id: string): Promise<void> {
    await this.database.run("DELETE FROM monastery_days WHERE id = $1", [id]);
  }
}
