import type { Pictures } from "@savana/mobile/src/device/pictures";

export function createBrowserPictures(): Pictures {
  return {};
}
