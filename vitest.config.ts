import { defaultExclude, defineConfig } from "vitest/config";
import { DATABASE_URL } from "./dev/databaseUrl.ts";

// Loading the server anew for each file would double the run, so files share their modules.
// A file that calls `vi.mock` cannot, and is listed here.
const ISOLATED = [
  "apps/console/src/services/files/word/readWord.test.ts",
  "apps/server/test/accounts/signIn.test.ts",
];

// Everything that runs in Node. The phone app's tests run under Jest, and the flows under Playwright.
export default defineConfig({
  test: {
    env: { DATABASE_URL },
    testTimeout: 30_000,
    hookTimeout: 60_000,
    projects: [
      { extends: true, test: { name: "isolated", include: ISOLATED } },
      {
        extends: true,
        test: {
          name: "shared",
          include: ["{packages,apps/server,apps/console,dev,test}/**/*.test.ts"],
          exclude: [...defaultExclude, ...ISOLATED],
          isolate: false,
        },
      },
    ],
  },
});
