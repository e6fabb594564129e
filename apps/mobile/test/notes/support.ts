import type { ContentItem } from "@savana/core";
import { signIn } from "../support/signIn";
import { startPhone, type TestPhone } from "../support/testPhone";

interface NoteTaker {
  phone: TestPhone;
  talk: ContentItem;
  /** Saves a note on the talk, and gives its id. */
  write(positionSec: number, text: string): string;
}

/** A signed-in phone, and an hour-long talk that it has never played. */
export async function noteTaker(fields: Partial<ContentItem> = {}): Promise<NoteTaker> {
  const phone = await startPhone();
  const talk = phone.server.addItem({ titleEn: "On patience", titleSi: "ඉවසීම", ...fields });
  await signIn(phone);
  return {
    phone,
    talk,
    write: (positionSec, text) => {
      const { notes } = phone.services;
      const anchor = notes.begin(talk, positionSec);
      notes.save({ ...anchor, text });
      return anchor.id;
    },
  };
}
