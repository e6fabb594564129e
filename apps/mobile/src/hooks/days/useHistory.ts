import { type PracticeEntry, practiceHistory, searchEntry, searchItems } from "@savana/core";
import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { fetchIds } from "../../services/api/contentApi";
import { useServices } from "../useServices";
import { useRecords } from "../useStored";

const MOST_MATCHES = 100;

/** `month` is such as "2027-01". */
export function useMonthHistory(month: string): PracticeEntry[] {
  const { records } = useServices();
  const logs = useRecords(records.listeningLogs);
  const sessions = useRecords(records.meditationSessions);
  return useMemo(() => {
    const isInMonth = ({ day }: { day: string }): boolean => day.startsWith(month);
    return practiceHistory(logs.filter(isInMonth), sessions.filter(isInMonth));
  }, [logs, month, sessions]);
}

/** The server knows every title. Without it, only the talks played lately can be searched. */
function useMatchingIds(query: string): Set<string | null> | undefined {
  const { api, playback } = useServices();
  const { data: ids, isError } = useQuery({
    queryKey: ["content", "ids", { q: query }],
    queryFn: () => fetchIds(api, { q: query }),
  });
  return useMemo(() => {
    if (!isError) return ids && new Set(ids);
    const recent = playback.recentTalks.talks.all().map(({ item }) => item);
    const matches = searchItems(recent, query, (item) =>
      searchEntry([item.titleSi, item.titleEn], [item.speakerSi, item.speakerEn]),
    );
    return new Set(matches.map(({ id }) => id));
  }, [ids, isError, playback, query]);
}

/** Each matching recording on the last day that it was heard. Undefined while it is looked for. */
export function useHistorySearch(query: string): PracticeEntry[] | undefined {
  const { records } = useServices();
  const ids = useMatchingIds(query);
  return useMemo(() => {
    if (!ids) return undefined;
    const matches = ({ itemId }: { itemId: string | null }): boolean => ids.has(itemId);
    const entries = practiceHistory(
      records.listeningLogs.all().filter(matches),
      records.meditationSessions.all().filter(matches),
    );
    const latest = new Map<string, PracticeEntry>();
    for (const entry of entries) {
      if (entry.type === "heard" && !latest.has(entry.itemId)) latest.set(entry.itemId, entry);
    }
    return Array.from(latest.values()).slice(0, MOST_MATCHES);
  }, [ids, records]);
}
