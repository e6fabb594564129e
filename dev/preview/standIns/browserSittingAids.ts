import type { SittingAids } from "@savana/mobile/src/device/sittingAids";

export function createBrowserSittingAids(): SittingAids {
  return {};
}
