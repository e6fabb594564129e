import type { Pictures } from "../../src/device/pictures";

export function createFakePictures(): Pictures {
  return {};
}
