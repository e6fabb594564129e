import type * as english from "../en/downloads";

export const downloads: typeof english.downloads = {};
