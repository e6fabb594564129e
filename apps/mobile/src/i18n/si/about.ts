import type * as english from "../en/about";

export const about: typeof english.about = {};
