import path from "node:path";
import {
  hasSinhalaLetters,
  type ItemFields,
  itemFieldsSchema,
  looksLikeOldFont,
} from "@savana/core";

// What CD rippers and recorders write by themselves.
const AUTOMATIC_NAME =
  /^((audio ?)?track|untitled|unknown|(new )?rec(ording)?|voice|audio)?\P{L}*$/iu;
// What a wrong encoding leaves: replacement marks, control characters, UTF-8 read as Latin-1
// ("à¶¸"), or UTF-16 read from the wrong byte, which gives Chinese characters.
const GARBLED = /\uFFFD|\?{3}|\p{Cc}|[Â-ï][\u00A1-\u00BF€]|\p{Script=Han}/u;

type DraftTitle = Pick<ItemFields, "titleSi" | "titleEn">;

function toTitle(text: string): string | null {
  return itemFieldsSchema.shape.titleEn.safeParse(text).data ?? null;
}

/** The title in a recording's tag, or null if a listener could make nothing of it. */
export function readableTag(tag = ""): string | null {
  const text = tag.trim();
  const isUnreadable = AUTOMATIC_NAME.test(text) || GARBLED.test(text) || looksLikeOldFont(text);
  return isUnreadable ? null : toTitle(text);
}

/** The tag comes first. One that other files share names an album, so a real file name is better. */
export function draftTitle(fileName: string, tag: string | null, isTagShared = false): DraftTitle {
  const name = path.parse(fileName).name.replace(/[_\s]+/g, " ");
  const prefersName = tag === null || (isTagShared && !AUTOMATIC_NAME.test(name));
  const title = prefersName ? toTitle(name) : tag;
  return title !== null && hasSinhalaLetters(title)
    ? { titleSi: title, titleEn: null }
    : { titleSi: null, titleEn: title };
}
