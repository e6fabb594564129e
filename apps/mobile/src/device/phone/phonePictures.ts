import type { Pictures } from "../pictures";

export function createPhonePictures(): Pictures {
  return {};
}
