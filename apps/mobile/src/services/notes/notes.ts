import type { Foundation } from "../foundation";

export type Notes = object;

export function createNotes(_foundation: Foundation): Notes {
  return {};
}
