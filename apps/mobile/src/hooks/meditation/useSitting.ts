import { useStore } from "zustand";
import type { SittingState } from "../../services/practice/sitting";
import { useServices } from "../useServices";

/** `elapsedSec` changes every second, so select no more than the component shows. */
export function useSitting<Value>(select: (sitting: SittingState) => Value): Value {
  return useStore(useServices().practice.sitting.store, select);
}
