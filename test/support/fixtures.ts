import { type BrowserContext, test as base } from "@playwright/test";
import { type Stack, startThrowawayStack } from "../../dev/throwawayStack";
import { signedInStorage } from "./member";
import { Phone, type PhoneOptions } from "./phone";

interface OpenPhoneOptions extends Partial<PhoneOptions> {
  /** An e-mail address. The app opens signed in to it, which is quicker than its screens. */
  signedInAs?: string;
}

interface Fixtures {
  /** Set it to false with `test.use` for a server that has published nothing. */
  withSampleContent: boolean;
  /** A real server for this test alone. */
  stack: Stack;
  /** Installs the app on another phone, and opens it. */
  openPhone(options?: OpenPhoneOptions): Promise<Phone>;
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
    await provide(async ({ signedInAs, ...options } = {}) => {
      const addresses = { apiUrl: stack.apiUrl, previewUrl: process.env.PREVIEW_URL ?? "" };
      const origins = [];
      if (signedInAs) {
        const localStorage = await signedInStorage(stack, signedInAs, options.language);
        origins.push({ origin: addresses.previewUrl, localStorage });
      }
      const context = await browser.newContext({ storageState: { cookies: [], origins } });
      contexts.push(context);
      return Phone.install(await context.newPage(), { ...addresses, ...options });
    });
    for (const context of contexts) {
      // A route may still be serving a picture, and must not fail a test that is over.
      for (const page of context.pages()) await page.unrouteAll({ behavior: "ignoreErrors" });
      await context.close();
    }
  },
});

export { expect } from "@playwright/test";
