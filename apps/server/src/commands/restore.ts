// `npm run restore -- <backup>` replaces the database with a backup's, and puts its media back.
import { restore } from "../backups/backups";
import { fail, requireSetting } from "./commandLine";

const backup = process.argv[2] || fail("Usage: npm run restore -- <folder of one backup>");
const databaseUrl = requireSetting("DATABASE_URL");
const mediaDirectory = requireSetting("MEDIA_DIR");

try {
  await restore(backup, { databaseUrl, mediaDirectory });
  process.stdout.write("The backup is restored. Start the instances.\n");
} catch (error) {
  fail(`The restore did not finish. ${String(error)}`);
}
