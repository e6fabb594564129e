import type { Widgets } from "../widgets";

export function createPhoneWidgets(): Widgets {
  return {};
}
