import path from "node:path";
import { run } from "../build";
import { UNATTENDED_EXPO } from "../expoEnvironment";
import { ROOT } from "../paths";

export const MOBILE_DIRECTORY = path.join(ROOT, "apps/mobile");

export const SERVER_HOST = "savana.example.org";

export type Finding = [claim: string, holds: boolean];

export function runExpo(
  command: string,
  directory: string,
  apiUrl = `https://${SERVER_HOST}`,
): Promise<void> {
  const environment = { ...UNATTENDED_EXPO, EXPO_PUBLIC_API_URL: apiUrl };
  return run(`npx --no expo ${command}`, directory, environment);
}
