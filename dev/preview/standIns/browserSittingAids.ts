import { BELLS } from "@savana/mobile/src/constants/bells";
import type { SittingAids } from "@savana/mobile/src/device/sittingAids";

/** A page is never locked, so it needs no backup notice. */
export function createBrowserSittingAids(): SittingAids {
  // In a browser, a bundled sound is its address.
  const addressOf = (sound: keyof typeof BELLS): string => String(BELLS[sound]);
  return {
    readBlock: async (block) => new Uint8Array(await (await fetch(addressOf(block))).arrayBuffer()),
    ringBell: () =>
      new Promise((resolve) => {
        const bell = new Audio(addressOf("single"));
        bell.onended = () => resolve();
        bell.play().catch(() => resolve());
      }),
    scheduleEndNotice: () => undefined,
    cancelEndNotice: () => undefined,
  };
}
