import { execFile } from "node:child_process";
import path from "node:path";
import { promisify } from "node:util";
import type { Settings } from "../../src/platform/settings";

/** Runs one of src/commands as its npm script does, and returns what it printed. */
export async function runCommand(
  settings: Pick<Settings, "databaseUrl" | "mediaDirectory">,
  name: string,
  ...args: string[]
): Promise<string> {
  const script = path.join(import.meta.dirname, `../../src/commands/${name}.ts`);
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ["--import", "tsx", script, ...args],
    {
      env: {
        ...process.env,
        DATABASE_URL: settings.databaseUrl,
        MEDIA_DIR: settings.mediaDirectory,
      },
    },
  );
  return stdout;
}
