import { exec } from "node:child_process";
import { promisify } from "node:util";
import { ROOT } from "./paths";

/** Runs a command quietly. Its output is part of the error if it fails. */
export async function run(command: string, cwd = ROOT, environment = {}): Promise<void> {
  await promisify(exec)(command, { cwd, env: { ...process.env, ...environment } });
}

export function buildServer(): Promise<void> {
  return run("npm run build");
}
