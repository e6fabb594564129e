import type { ContentItem, Note, Profile } from "@savana/core";
import { signIn } from "../support/signIn";
import { startPhone, type TestPhone } from "../support/testPhone";
import { pass } from "../support/time";

export async function aMember(): Promise<{ phone: TestPhone; member: Profile; talk: ContentItem }> {
  const phone = await startPhone();
  return { phone, talk: phone.server.addItem(), member: await signIn(phone) };
}

export async function secondPhoneOf(first: TestPhone): Promise<TestPhone> {
  const second = await startPhone({ server: first.server });
  await signIn(second, { email: first.services.owner.profile.get()?.email });
  return second;
}

export function writeNote(phone: TestPhone, talk: { id: string }, text: string): Note {
  const { clock, device, records } = phone.services;
  const stamps = { createdAt: clock.stamp(), updatedAt: clock.stamp(), deletedAt: null };
  const note = { id: device.newId(), itemId: talk.id, positionSec: 310, text, ...stamps };
  records.notes.save(note);
  return note;
}

/** Empty text deletes the note. */
export function rewriteNote(phone: TestPhone, note: Note, text: string): void {
  const { notes, records } = phone.services;
  const shown = records.notes.get(note.id) ?? note;
  if (text === "") notes.remove(shown);
  else notes.save({ ...notes.edit(shown), text });
}

export function noteTexts(phone: TestPhone): string[] {
  const notes = phone.services.records.notes.all().filter((note) => !note.deletedAt);
  return notes.map((note) => note.text).sort();
}

export function toastOn(phone: TestPhone): string | null {
  return phone.services.overlays.store.getState().toast;
}

export async function reopen(phone: TestPhone): Promise<void> {
  phone.setForeground(false);
  phone.setForeground(true);
  await pass();
}
