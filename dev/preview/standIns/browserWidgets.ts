import type { Widgets } from "@savana/mobile/src/device/widgets";

export function createBrowserWidgets(): Widgets {
  return {};
}
