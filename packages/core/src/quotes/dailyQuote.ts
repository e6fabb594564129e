import type { Language } from "../text/language";
import type { Quote } from "./schemas";

/** How far ahead a phone keeps quotes, so that they go on changing with no network. */
export const QUOTE_DAYS_AHEAD = 30;

/** The day's own quote, or else the latest before it. `quotes` must be in order of their days. */
export function quoteFor<Dated extends { showOn: string }>(
  day: string,
  quotes: Dated[],
): Dated | undefined {
  return quotes.filter((quote) => quote.showOn <= day).pop();
}

export function quoteSource(quote: Pick<Quote, "source" | "sourceSi">, language: Language): string {
  return language === "si" ? (quote.sourceSi ?? quote.source) : quote.source;
}
