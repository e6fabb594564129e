import { Inject, Injectable } from "@nestjs/common";
import { CRASH_REPORT_DAYS_KEPT, type CrashReport } from "@savana/core";
import { Database } from "../database/database";
import { Sql } from "../database/sql";

const MOST_FAULTS_KEPT = 5000;
const LATEST_AND_COMMONEST_FIRST = "ORDER BY last_seen_on DESC, times DESC, fingerprint";

/** All the reports that were alike. */
export interface Fault {
  report: CrashReport;
  times: number;
  firstSeenOn: string;
  lastSeenOn: string;
}

@Injectable()
export class CrashesRepository {
  constructor(@Inject(Database) private readonly sql: Sql) {}

  async count(report: CrashReport): Promise<void> {
    await this.sql.run(
      `INSERT INTO crash_reports (report) VALUES ($1)
       ON CONFLICT (fingerprint)
       DO UPDATE SET times = crash_reports.times + 1, last_seen_on = current_date`,
      [report],
    );
  }

  latest(limit: number): Promise<Fault[]> {
    return this.sql.rows(
      `SELECT report, times, first_seen_on AS "firstSeenOn", last_seen_on AS "lastSeenOn"
       FROM crash_reports ${LATEST_AND_COMMONEST_FIRST} LIMIT $1`,
      [limit],
    );
  }

  async deleteOld(): Promise<void> {
    await this.sql.run(
      `DELETE FROM crash_reports
       WHERE last_seen_on <= current_date - $1::integer
         OR fingerprint IN (SELECT fingerprint FROM crash_reports ${LATEST_AND_COMMONEST_FIRST} OFFSET $2)`,
      [CRASH_REPORT_DAYS_KEPT, MOST_FAULTS_KEPT],
    );
  }
}
