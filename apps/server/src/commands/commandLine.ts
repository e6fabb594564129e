/** Ends a command with a sentence that says what to put right. */
export function fail(message: string): never {
  process.stderr.write(`${message}\n`);
  process.exit(1);
}

export function requireSetting(name: "DATABASE_URL" | "MEDIA_DIR"): string {
  return process.env[name] || fail(`${name} must be set.`);
}
