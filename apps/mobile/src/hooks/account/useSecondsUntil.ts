import { useSyncExternalStore } from "react";

function everySecond(check: () => void): () => void {
  const timer = setInterval(check, 1000);
  return () => clearInterval(timer);
}

/** Read from the clock, so it goes on counting while the person is away in their mail. */
export function useSecondsUntil(momentMs: number): number {
  return useSyncExternalStore(everySecond, () =>
    Math.max(0, Math.round((momentMs - Date.now()) / 1000)),
  );
}
