import type { Widgets } from "@savana/mobile/src/device/widgets";

/** A browser has no home screen. It acts like an Android launcher that cannot add a widget. */
export function createBrowserWidgets(): Widgets {
  return {
    showQuotes: async () => undefined,
    showPlayer: async () => undefined,
    onPausePressed: () => undefined,
    offerToAdd: async () => false,
  };
}
