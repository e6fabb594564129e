import { localDay, type MonasteryDay } from "@savana/core";
import { useQuery } from "@tanstack/react-query";
import { useNow } from "../useNow";
import { useServices } from "../useServices";
import { useStoredValue } from "../useStored";

/** The days always come from the phone's own copy. The query only keeps that copy fresh. */
export function useMonasteryDays(): MonasteryDay[] {
  const { monasteryDays } = useServices();
  const today = useNow(localDay);
  useQuery({ queryKey: ["content", "days", today], queryFn: () => monasteryDays.refresh(today) });
  return useStoredValue(monasteryDays.all);
}
