import type { Client } from "../../apps/server/test/support/client";
import { aNote } from "../../apps/server/test/support/records";
import { LOGINS } from "../../dev/logins";
import { SAMPLE_ITEMS } from "../../dev/sample/library/items";
import type { Stack } from "../../dev/throwawayStack";
import { clientOf } from "./member";
import type { Phone } from "./phone";

/** Gives the listener one note at 05:10, and returns her client. */
export async function listenerWithANote(stack: Stack, text: string): Promise<Client> {
  const listener = await clientOf(stack, LOGINS.listener.email);
  const note = aNote(SAMPLE_ITEMS.mindfulnessOfBreathing.id, { text });
  await listener.post("/sync/push", { notes: [note] });
  return listener;
}

/** Another of the listener's phones, showing that note. */
export async function openMyNotes(
  openPhone: (options: { signedInAs: string }) => Promise<Phone>,
): Promise<Phone> {
  const phone = await openPhone({ signedInAs: LOGINS.listener.email });
  await phone.openTab("Me");
  await phone.press("My notes");
  await phone.control("button", /^Play from 05:10/).waitFor();
  return phone;
}
