import { useCallback, useSyncExternalStore } from "react";
import { useServices } from "./useServices";

const CHECK_EVERY_MS = 30_000;

/**
 * A string or number worked out from the time, such as the day or the hour. The component draws
 * again only when that value changes.
 */
export function useNow<Value extends string | number>(read: (nowMs: number) => Value): Value {
  const { lifecycle } = useServices().device;
  const subscribe = useCallback(
    (check: () => void) => {
      const timer = setInterval(check, CHECK_EVERY_MS);
      const unsubscribe = lifecycle.onForegroundChange(check);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
    [lifecycle],
  );
  return useSyncExternalStore(subscribe, () => read(Date.now()));
}
