import type { Foundation } from "../foundation";
import type { Playback } from "../playback/playback";

export type Practice = object;

export function createPractice(_foundation: Foundation, _playback: Playback): Practice {
  return {};
}
