import { existsSync } from "node:fs";
import path from "node:path";
import type { LaunchOptions } from "@playwright/test";

// The headless shell comes first, because it opens a page much faster.
const NAMES = [
  "chromium-headless-shell",
  "chromium",
  "chromium-browser",
  "google-chrome",
  "google-chrome-stable",
];

function findOnPath(): string | undefined {
  const folders = (process.env.PATH ?? "").split(path.delimiter);
  return folders.flatMap((folder) => NAMES.map((name) => path.join(folder, name))).find(existsSync);
}

/** Starts the Chromium or Chrome that is installed, since Playwright's own is never downloaded. */
export function chromiumOptions(): LaunchOptions {
  const executablePath = process.env.CHROMIUM_PATH ?? findOnPath();
  if (!executablePath) throw new Error("Put Chromium or Chrome on PATH, or set CHROMIUM_PATH.");
  return { executablePath, args: ["--autoplay-policy=no-user-gesture-required", "--disable-quic"] };
}
