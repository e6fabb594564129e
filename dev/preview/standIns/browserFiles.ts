import type { Files } from "@savana/mobile/src/device/files";

export function createBrowserFiles(): Files {
  return {};
}
