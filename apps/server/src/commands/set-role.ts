// `npm run set-role -- <email> <role>` makes the first editor or moderator.
import { emailSchema, NEUTRAL_NAMES, type Role, ROLES, roleSchema } from "@savana/core";
import { z } from "zod";
import { migrate } from "../database/migrate";
import { createPool } from "../database/pool";
import { fail, requireSetting } from "./commandLine";

/** Returns whether the account had to be made. */
async function setRole(databaseUrl: string, email: string, role: Role): Promise<boolean> {
  await migrate(databaseUrl);
  const pool = createPool(databaseUrl);
  try {
    const created = await pool.query(
      "INSERT INTO users (email, display_name) VALUES ($1, $2) ON CONFLICT (email) DO NOTHING",
      [email, NEUTRAL_NAMES.si],
    );
    await pool.query("UPDATE users SET role = $2 WHERE email = $1", [email, role]);
    return created.rowCount === 1;
  } finally {
    await pool.end();
  }
}

const [email, role] =
  z.tuple([emailSchema, roleSchema]).safeParse(process.argv.slice(2)).data ??
  fail(`Usage: npm run set-role -- <email> <${ROLES.join("|")}>`);
const databaseUrl = requireSetting("DATABASE_URL");

try {
  const account = (await setRole(databaseUrl, email, role)) ? "A new account" : "The account";
  process.stdout.write(`${account} for ${email} now has the role ${role}.\n`);
} catch (error) {
  fail(`The role was not set. Check DATABASE_URL. ${String(error)}`);
}
