import { Injectable } from "@nestjs/common";
import type { EditorQuote, QuoteChange, QuoteFields } from "@savana/core";
import pg from "pg";
import { Database } from "../../database/database";
import { conflict } from "../../http/refusal";
import { requireUnchanged } from "../versions";

const COLUMNS = `id, text_si AS "textSi", text_en AS "textEn", source, source_si AS "sourceSi",
  show_on AS "showOn", version`;

function refuseTakenDay(error: unknown): never {
  const isTaken = error instanceof pg.DatabaseError && error.constraint === "quotes_show_on_key";
  throw isTaken ? conflict("day_taken", "That day has a quote already.") : error;
}

@Injectable()
export class QuoteCalendarRepository {
  constructor(private readonly database: Database) {}

  month(month: string): Promise<EditorQuote[]> {
    return this.database.rows(
      `SELECT ${COLUMNS} FROM quotes
       WHERE show_on >= $1::date AND show_on < $1::date + interval '1 month' ORDER BY show_on`,
      [`${month}-01`],
    );
  }

  async takenDays(days: string[]): Promise<string[]> {
    const taken = await this.database.rows<{ day: string }>(
      "SELECT show_on AS day FROM quotes WHERE show_on = ANY ($1) ORDER BY show_on",
      [days],
    );
    return taken.map(({ day }) => day);
  }

  add({ showOn, textSi, textEn, source, sourceSi }: QuoteFields): Promise<EditorQuote> {
    return this.database
      .oneRow<EditorQuote>(
        `INSERT INTO quotes (show_on, text_si, text_en, source, source_si) VALUES ($1, $2, $3, $4, $5)
         RETURNING ${COLUMNS}`,
        [showOn, textSi, textEn, source ?? sourceSi, sourceSi],
      )
      .catch(refuseTakenDay);
  }

  /** Adds all of them or, if one day is taken, none. */
  async addAll(quotes: QuoteFields[]): Promise<void> {
    await this.database
      .run(
        `INSERT INTO quotes (show_on, text_si, text_en, source, source_si)
         SELECT "showOn", "textSi", "textEn", coalesce(source, "sourceSi"), "sourceSi"
         FROM json_to_recordset($1)
           AS quote ("showOn" date, "textSi" text, "textEn" text, source text, "sourceSi" text)`,
        [JSON.stringify(quotes)],
      )
      .catch(refuseTakenDay);
  }

  save(id: string, quote: QuoteChange): Promise<void> {
    const { showOn, textSi, textEn, source, sourceSi, version } = quote;
    return this.database
      .transaction(async (sql) => {
        const replaced = await sql.firstRow<{ version: number }>(
          `UPDATE quotes SET show_on = $2, text_si = $3, text_en = $4, source = $5, source_si = $6,
             version = version + 1
           WHERE id = $1 RETURNING version - 1 AS version`,
          [id, showOn, textSi, textEn, source ?? sourceSi, sourceSi],
        );
        requireUnchanged(replaced, version);
      })
      .catch(refuseTakenDay);
  }

  async delete(id: string): Promise<void> {
    await this.database.run("DELETE FROM quotes WHERE id = $1", [id]);
  }
}
