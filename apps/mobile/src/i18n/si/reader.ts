import type * as english from "../en/reader";

export const reader: typeof english.reader = {};
