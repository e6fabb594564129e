import { expect } from "@playwright/test";
import { type Language, type SignInReply, signInReplySchema } from "@savana/core";
import { type Client, createClient } from "../../apps/server/test/support/client";
import type { Stack } from "../../dev/throwawayStack";

/** Runs `ask`, and returns the code in the mail that it brings to `email`. */
export async function mailedCode(
  stack: Stack,
  email: string,
  ask: () => Promise<unknown>,
): Promise<string> {
  const mailsBefore = stack.inbox.mailsTo(email).length;
  const read = (): string =>
    stack.inbox.mailsTo(email)[mailsBefore]?.subject.match(/\d{6}/)?.[0] ?? "";
  await ask();
  await expect.poll(read).not.toBe("");
  return read();
}

async function signInOverHttp(stack: Stack, email: string): Promise<SignInReply> {
  const guest = createClient(stack.apiUrl);
  const code = await mailedCode(stack, email, () => guest.post("/auth/code/request", { email }));
  return signInReplySchema.parse((await guest.post("/auth/code/verify", { email, code })).body);
}

/** A member who acts over HTTP, for a part of a test that needs no phone. */
export async function clientOf(stack: Stack, email: string): Promise<Client> {
  return createClient(stack.apiUrl, (await signInOverHttp(stack, email)).accessToken);
}

/** What the app has stored in the browser once this member has signed in. */
export async function signedInStorage(
  stack: Stack,
  email: string,
  language: Language = "en",
): Promise<{ name: string; value: string }[]> {
  const { accessToken, refreshToken, profile } = await signInOverHttp(stack, email);
  await createClient(stack.apiUrl, accessToken).patch("/account", { language });
  const stored = {
    "secret:tokens": { accessToken, refreshToken, accountId: profile.id },
    "phone/owner/value": profile.id,
    [`${profile.id}/profile/value`]: { ...profile, language },
  };
  return Object.entries(stored).map(([name, value]) => ({ name, value: JSON.stringify(value) }));
}
