// `npm run backup -- <folder>` adds a backup of the database and the media to a folder.
import { backUp } from "../backups/backups";
import { fail, requireSetting } from "./commandLine";

const folder = process.argv[2] || fail("Usage: npm run backup -- <folder>");
const databaseUrl = requireSetting("DATABASE_URL");
const mediaDirectory = requireSetting("MEDIA_DIR");

try {
  const backup = await backUp({ databaseUrl, mediaDirectory }, folder);
  process.stdout.write(`The backup is in ${backup}\n`);
} catch (error) {
  fail(`No backup was made, and the earlier ones are unchanged. ${String(error)}`);
}
