import { type Quote, quoteSchema } from "@savana/core";
import { z } from "zod";
import type { StoredValue } from "../../stores/storage/storedValue";
import { fetchUpcomingQuotes } from "../api/dailyApi";
import type { Foundation } from "../foundation";
import type { Playback } from "../playback/playback";
import { Reminder } from "./reminder";
import { keepWidgetsCurrent } from "./widgetUpdates";

export interface Daily {
  /** Today's and the coming ones. They are the same for everyone, so they belong to the phone. */
  quotes: StoredValue<Quote[]>;
  refreshQuotes(today: string): Promise<Quote[]>;
  reminder: Reminder;
}

export function createDaily(foundation: Foundation, playback: Playback): Daily {
  const quotes = foundation.phoneStorage.value("quotes", z.array(quoteSchema), []);
  keepWidgetsCurrent(foundation, quotes, playback.player);

  return {
    quotes,
    async refreshQuotes(today) {
      quotes.set(await fetchUpcomingQuotes(foundation.api, today));
      return quotes.get();
    },
    reminder: new Reminder(foundation),
  };
}
