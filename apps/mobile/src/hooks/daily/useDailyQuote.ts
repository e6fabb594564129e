import { localDay, type Quote, quoteFor } from "@savana/core";
import { type QueryStatus, useQuery } from "@tanstack/react-query";
import { useNow } from "../useNow";
import { useServices } from "../useServices";
import { useStoredValue } from "../useStored";

/** The quote always comes from the phone's own copy. The query only keeps that copy fresh. */
export function useDailyQuote(): { quote: Quote | undefined; status: QueryStatus } {
  const { quotes } = useServices();
  const today = useNow(localDay);
  const { status } = useQuery({
    queryKey: ["content", "quotes", today],
    queryFn: () => quotes.refresh(today),
  });
  return { quote: quoteFor(today, useStoredValue(quotes.upcoming)), status };
}
