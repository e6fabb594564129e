import type { Foundation } from "../foundation";

export type Community = object;

export function createCommunity(_foundation: Foundation): Community {
  return {};
}
