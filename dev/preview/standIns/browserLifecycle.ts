import type { Lifecycle, Unsubscribe } from "@savana/mobile/src/device/device";

export function listen(type: string, listener: (event: Event) => void): Unsubscribe {
  window.addEventListener(type, listener);
  return () => window.removeEventListener(type, listener);
}

/** Escape is Android's back button, and an address ending in `#savana://home` opens that link. */
export const browserLifecycle: Lifecycle = {
  isForeground: () => !document.hidden,

  onForegroundChange: (listener) => listen("visibilitychange", () => listener(!document.hidden)),

  onBackPress: (listener) =>
    listen("keydown", (event) => {
      if ((event as KeyboardEvent).key === "Escape") listener();
    }),

  onLink(listener) {
    function takeLink(): void {
      const link = location.hash.slice(1);
      if (!link) return;
      history.replaceState(null, "", location.pathname);
      listener(link);
    }
    takeLink();
    return listen("hashchange", takeLink);
  },
};
