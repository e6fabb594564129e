import {
  DAY_MS,
  localDay,
  type Quote,
  QUOTE_DAYS_AHEAD,
  quoteFor,
  dateQuerySchema,
} from "@savana/core";
import { type FakeArea, parse, refuse, route } from "./routing";
import type { FakeState } from "./state";

interface QuoteHelpers {
  /** Takes the place of any quote on the same day. */
  addQuote(fields: Partial<Quote> & { showOn: string }): Quote;
  deleteQuote(showOn: string): void;
}

export function quotesArea(state: FakeState): FakeArea<QuoteHelpers> {
  const byDay = new Map<string, Quote>();

  const inOrder = (): Quote[] =>
    [...byDay.values()].sort((first, second) => first.showOn.localeCompare(second.showOn));

  const dayOf = (query: unknown): string =>
    parse(dateQuerySchema, query).date ?? localDay(Date.parse(state.now()));

  function upcoming(day: string): Quote[] {
    const daysAhead = (quote: Quote): number =>
      (Date.parse(quote.showOn) - Date.parse(day)) / DAY_MS;
    const inReach = inOrder().filter((quote) => daysAhead(quote) <= QUOTE_DAYS_AHEAD);
    const lastPast = inReach.findLastIndex((quote) => quote.showOn < day);
    return inReach.slice(Math.max(lastPast, 0));
  }

  return {
    routes: [
      route(
        "GET /quotes/today",
        "anyone",
        ({ query }) => quoteFor(dayOf(query), inOrder()) ?? refuse(404, "not_found"),
      ),
      route("GET /quotes/upcoming", "anyone", ({ query }) => ({
        items: upcoming(dayOf(query)),
        nextCursor: null,
      })),
    ],
    helpers: {
      addQuote(fields) {
        const defaults = { textSi: null, textEn: "A quote", source: "The Abbot", sourceSi: null };
        const quote = { id: state.newId(), ...defaults, ...fields };
        byDay.set(quote.showOn, quote);
        return quote;
      },
      deleteQuote: (showOn) => void byDay.delete(showOn),
    },
  };
}
