import type * as english from "../en/moderation";

export const moderation: typeof english.moderation = {};
