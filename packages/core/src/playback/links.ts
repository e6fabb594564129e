import { z } from "zod";
import { idSchema, secondsSchema } from "../api/values";
import { type Language, languageSchema } from "../text/language";

/** The links that name no talk. */
export const APP_LINKS = {
  home: "savana://home",
  inbox: "savana://inbox",
  player: "savana://player",
  play: "savana://player?action=play",
  pause: "savana://player?action=pause",
} as const;

/** react-native-track-player opens this when its Android notification is tapped. */
const NOTIFICATION_LINK = "trackplayer://notification.click";

// Read by pattern, because React Native's URL finds no host or path outside http and https.
const TALK_LINK = /^(?:savana:\/|https:\/\/[^/?#]+)\/talk\/([^/?#]+)\/?(?:[?#]|$)/;
const MOMENT_PARAMETER = /[?&]t=([^&#]*)/;

/** Messengers cut and pad links, so a moment that cannot be read still leaves the talk. */
const momentSchema = z
  .string()
  .regex(/^\d+$/)
  .transform(Number)
  .pipe(secondsSchema)
  .optional()
  .catch(undefined);

export const talkPageQuerySchema = z.object({ t: momentSchema, lang: languageSchema.catch("si") });
export type TalkPageQuery = z.infer<typeof talkPageQuerySchema>;

export type AppLink =
  { to: keyof typeof APP_LINKS } | { to: "talk"; itemId: string; atSec: number | undefined };

/** Opens a talk in the app. */
export function talkLink(itemId: string, atSec?: number): string {
  return `savana://talk/${itemId}${atSec === undefined ? "" : `?t=${atSec}`}`;
}

/** The path of a talk's public page on our server. */
export function talkPagePath(itemId: string, language: Language, atSec?: number): string {
  return `/talk/${itemId}?lang=${language}${atSec === undefined ? "" : `&t=${atSec}`}`;
}

/** Null for a link that is not ours. Any app or page can send one, so nothing in it is trusted. */
export function parseAppLink(url: string): AppLink | null {
  if (url === NOTIFICATION_LINK) return { to: "player" };
  const names = Object.keys(APP_LINKS) as (keyof typeof APP_LINKS)[];
  const name = names.find((each) => APP_LINKS[each] === url);
  if (name) return { to: name };

  const { data: itemId } = idSchema.safeParse(TALK_LINK.exec(url)?.[1]);
  if (!itemId) return null;
  return { to: "talk", itemId, atSec: momentSchema.parse(MOMENT_PARAMETER.exec(url)?.[1]) };
}
