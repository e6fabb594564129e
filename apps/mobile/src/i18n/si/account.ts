import type * as english from "../en/account";

export const account: typeof english.account = {};
