import { useStore } from "zustand";
import { useServices } from "./useServices";

export function useIsOnline(): boolean {
  return useStore(useServices().connection.store, (connection) => connection.isOnline);
}
