import type { SittingAids } from "../../src/device/sittingAids";

export function createFakeSittingAids(): SittingAids {
  return {};
}
