import type * as english from "../en/daily";

export const daily: typeof english.daily = {};
