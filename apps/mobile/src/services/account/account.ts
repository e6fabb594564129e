import type { Foundation } from "../foundation";
import type { Playback } from "../playback/playback";

export type Account = object;

export function createAccount(_foundation: Foundation, _playback: Playback): Account {
  return {};
}
