import { existsSync } from "node:fs";
import path from "node:path";

const environmentFile = path.resolve(import.meta.dirname, "../.env");
if (existsSync(environmentFile)) process.loadEnvFile(environmentFile);

/** The development database. Tests and benchmarks make throwaway ones on the same server. */
export const DATABASE_URL =
  process.env.DATABASE_URL ?? "postgres://postgres:postgres@localhost:5432/savana";
