import type { SittingAids } from "../sittingAids";

export function createPhoneSittingAids(): SittingAids {
  return {};
}
