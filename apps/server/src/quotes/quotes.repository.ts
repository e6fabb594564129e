import { Injectable } from "@nestjs/common";
import { type Quote, QUOTE_DAYS_AHEAD } from "@savana/core";
import { Database } from "../database/database";

const COLUMNS = `id, text_si AS "textSi", text_en AS "textEn", source, source_si AS "sourceSi",
  show_on AS "showOn"`;

@Injectable()
export class QuotesRepository {
  constructor(private readonly database: Database) {}

  shownOn(day: string): Promise<Quote | undefined> {
    return this.database.firstRow(
      `SELECT ${COLUMNS} FROM quotes WHERE show_on <= $1 ORDER BY show_on DESC LIMIT 1`,
      [day],
    );
  }

  /** Starts with the last quote before `day`, for a day that has none and for a flight west. */
  upcoming(day: string): Promise<Quote[]> {
    return this.database.rows(
      `SELECT ${COLUMNS} FROM quotes
       WHERE show_on >= (SELECT coalesce(max(show_on), $1::date) FROM quotes WHERE show_on < $1::date)
         AND show_on <= $1::date + $2::integer
       ORDER BY show_on`,
      [day, QUOTE_DAYS_AHEAD],
    );
  }
}
