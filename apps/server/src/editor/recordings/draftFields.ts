import path from "node:path";
import { daySchema, hasSinhalaLetters, type ItemFields, itemFieldsSchema } from "@savana/core";

const YEAR_FIRST_DATE = /(?<!\d)((?:19|20)\d\d)[-_. ]?(\d\d)[-_. ]?(\d\d)(?!\d)/;
// What CD rippers and recorders write by themselves, and what a lost encoding leaves of Sinhala.
const EMPTY_TAG = /^((audio ?)?track|untitled|unknown|(new )?recording)?\P{L}*$|\uFFFD/iu;

function toTitle(text: string | undefined): string | null {
  return itemFieldsSchema.shape.titleEn.safeParse(text).data ?? null;
}

/** What a recording's title tag and file name tell about its talk. */
export function draftFields(
  fileName: string,
  titleTag = "",
): Pick<ItemFields, "titleSi" | "titleEn" | "givenOn"> {
  const { name } = path.parse(fileName);
  const title =
    (EMPTY_TAG.test(titleTag) ? null : toTitle(titleTag)) ?? toTitle(name.replace(/[_\s]+/g, " "));
  const isSinhala = title !== null && hasSinhalaLetters(title);
  const day = YEAR_FIRST_DATE.exec(name)?.slice(1).join("-");
  return {
    titleSi: isSinhala ? title : null,
    titleEn: isSinhala ? null : title,
    givenOn: daySchema.safeParse(day).data ?? null,
  };
}
