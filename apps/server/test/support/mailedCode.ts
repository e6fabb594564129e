import { vi } from "vitest";
import type { Inbox } from "./inbox";

/** Runs `ask`, and returns the code in the mail that it brings to `email`. */
export async function mailedCode(
  inbox: Inbox,
  email: string,
  ask: () => Promise<unknown>,
): Promise<string> {
  const mailsBefore = inbox.mailsTo(email).length;
  await ask();
  return vi.waitUntil(() => inbox.mailsTo(email)[mailsBefore]?.subject.match(/\d{6}/)?.[0], {
    timeout: 10_000,
    interval: 10,
  });
}
