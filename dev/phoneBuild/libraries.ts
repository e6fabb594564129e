import { spawnSync } from "node:child_process";
import { readdirSync } from "node:fs";
import path from "node:path";
import reanimated from "react-native-reanimated/package.json";
import { ROOT } from "../paths";
import type { Finding } from "./expo";

// Expo asks for 4.5.1, which can hide an open sheet.
const OLDEST_REANIMATED = "4.5.5";

/** A patch is in place if it could be undone. */
function checkPatch(name: string): Finding {
  const undo = ["apply", "--reverse", "--check", `patches/${name}`];
  return [`${name} is applied`, spawnSync("git", undo, { cwd: ROOT }).status === 0];
}

export function checkLibraries(): Finding[] {
  return [
    ...readdirSync(path.join(ROOT, "patches")).map(checkPatch),
    [
      `Reanimated is ${OLDEST_REANIMATED} or later`,
      reanimated.version.localeCompare(OLDEST_REANIMATED, "en", { numeric: true }) >= 0,
    ],
  ];
}
