import { type ChildProcess, spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { createInterface } from "node:readline";
import { ROOT } from "./paths";

export interface ServerProcess {
  process: ChildProcess;
  logLines: string[];
  stop(signal?: NodeJS.Signals): Promise<void>;
}

/** Runs the built server as `npm start` does, and waits until it listens. */
export async function startServerProcess(settings: Record<string, string>): Promise<ServerProcess> {
  const child = spawn(process.execPath, [path.join(ROOT, "apps/server/dist/main.js")], {
    env: { ...process.env, NODE_ENV: "production", ...settings },
    stdio: ["ignore", "pipe", "inherit"],
  });
  const exited = once(child, "exit");
  const logLines: string[] = [];

  await new Promise<void>((resolve, reject) => {
    createInterface(child.stdout).on("line", (line) => {
      logLines.push(line);
      if (line.includes("Savana is listening")) resolve();
    });
    child.on("close", () => reject(new Error(`The server stopped:\n${logLines.join("\n")}`)));
  });

  return {
    process: child,
    logLines,
    async stop(signal = "SIGKILL") {
      child.kill(signal);
      await exited;
    },
  };
}
