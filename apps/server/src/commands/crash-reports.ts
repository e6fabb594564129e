// `npm run crash-reports -- [how many]` prints the faults that phones have reported, latest first.
import { z } from "zod";
import { CrashesRepository } from "../crashes/crashes.repository";
import { describeFault } from "../crashes/describeFault";
import { createPool } from "../database/pool";
import { Sql } from "../database/sql";
import { fail, requireSetting } from "./commandLine";

const limit =
  z.coerce.number().int().positive().default(20).safeParse(process.argv[2]).data ??
  fail("Usage: npm run crash-reports -- [how many]");
const pool = createPool(requireSetting("DATABASE_URL"));

try {
  const faults = await new CrashesRepository(new Sql(pool)).latest(limit);
  const text = faults.map(describeFault).join("\n\n") || "No crash has been reported.";
  process.stdout.write(`${text}\n`);
} catch (error) {
  fail(`The reports could not be read. Check DATABASE_URL. ${String(error)}`);
} finally {
  await pool.end();
}
