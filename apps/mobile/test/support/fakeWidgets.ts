import type { Widgets } from "../../src/device/widgets";

export function createFakeWidgets(): Widgets {
  return {};
}
