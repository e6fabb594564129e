import { defineConfig } from "vitest/config";
import { DATABASE_URL } from "./dev/databaseUrl.ts";

// Everything that runs in Node. The phone app's tests run under Jest, and the flows under Playwright.
export default defineConfig({
  test: {
    include: ["{packages,apps/server,apps/console,dev,test}/**/*.test.ts"],
    env: { DATABASE_URL },
    testTimeout: 30_000,
    hookTimeout: 60_000,
  },
});
