import type * as english from "../en/community";

export const community: typeof english.community = {};
