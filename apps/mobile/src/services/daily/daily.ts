import type { Foundation } from "../foundation";
import type { Playback } from "../playback/playback";

export type Daily = object;

export function createDaily(_foundation: Foundation, _playback: Playback): Daily {
  return {};
}
