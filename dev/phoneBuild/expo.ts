import path from "node:path";
import { run } from "../build";
import { UNATTENDED_EXPO } from "../expoEnvironment";
import { ROOT } from "../paths";

export const MOBILE_DIRECTORY = path.join(ROOT, "apps/mobile");

export type Finding = [claim: string, holds: boolean];

export function runExpo(command: string, directory: string): Promise<void> {
  const environment = { ...UNATTENDED_EXPO, EXPO_PUBLIC_API_URL: "https://savana.example.org" };
  return run(`npx --no expo ${command}`, directory, environment);
}
