import { type BrowserContext, test as base } from "@playwright/test";
import { type Stack, startThrowawayStack } from "../../dev/throwawayStack";
import { Phone, type PhoneOptions } from "./phone";

interface Fixtures {
  /** Set it to false with `test.use` for a server that has published nothing. */
  withSampleContent: boolean;
  /** A real server for this test alone. */
  stack: Stack;
  /** Installs the app on another phone, and opens it. */
  openPhone(options?: Partial<PhoneOptions>): Promise<Phone>;
}

export const test = base.extend<Fixtures>({
  withSampleContent: [true, { option: true }],

  stack: async ({ withSampleContent }, provide) => {
    const stack = await startThrowawayStack({
      withSampleContent,
      previewUrl: process.env.PREVIEW_URL,
    });
    await provide(stack);
    await stack.stop();
  },

  openPhone: async ({ browser, stack }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async (options) => {
      const context = await browser.newContext();
      contexts.push(context);
      const addresses = { apiUrl: stack.apiUrl, previewUrl: process.env.PREVIEW_URL ?? "" };
      return Phone.install(await context.newPage(), { ...addresses, ...options });
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect } from "@playwright/test";
