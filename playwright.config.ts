import { defineConfig } from "@playwright/test";
import { chromiumOptions } from "./dev/chromium";

export default defineConfig({
  globalSetup: "./test/support/globalSetUp.ts",
  outputDir: ".local/test-results",
  reporter: "list",
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: chromiumOptions(),
    viewport: { width: 390, height: 844 },
    timezoneId: "Asia/Colombo",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
  },
  projects: [
    { name: "flows", testDir: "test/flows" },
    { name: "screens", testDir: "test/screens", timeout: 300_000, use: { deviceScaleFactor: 1.5 } },
  ],
});
