// `npm run licences` writes licences.json.
import licences from "./licences.json";

/** A font or library that ships in the app. */
export interface Credit {
  name: string;
  licence: string;
  /** Places in the list of paragraphs, where one that many notices share is kept once. */
  notice: number[];
}

export const FONT_CREDITS: Credit[] = licences.fonts;
export const LIBRARY_CREDITS: Credit[] = licences.libraries;

export function noticeOf({ notice }: Credit): string {
  return notice.map((place) => licences.paragraphs[place]).join("\n\n");
}
