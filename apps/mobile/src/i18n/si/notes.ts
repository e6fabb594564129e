import type * as english from "../en/notes";

export const notes: typeof english.notes = {};
