import type { Files } from "../files";

export function createPhoneFiles(): Files {
  return {};
}
