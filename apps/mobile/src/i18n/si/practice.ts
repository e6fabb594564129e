import type * as english from "../en/practice";

export const practice: typeof english.practice = {};
