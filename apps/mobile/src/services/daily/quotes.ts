import { type Quote, quoteSchema } from "@savana/core";
import { z } from "zod";
import type { StorageArea } from "../../stores/storage/storageArea";
import type { StoredValue } from "../../stores/storage/storedCollection";
import type { ApiClient } from "../api/apiClient";
import { fetchUpcomingQuotes } from "../api/dailyApi";

export class Quotes {
  /** Today's and the coming ones. They are the same for everyone, so they belong to the phone. */
  readonly upcoming: StoredValue<Quote[]>;

  constructor(
    private readonly api: ApiClient,
    phoneStorage: StorageArea,
  ) {
    this.upcoming = phoneStorage.value("quotes", z.array(quoteSchema), []);
  }

  async refresh(today: string): Promise<Quote[]> {
    this.upcoming.set(await fetchUpcomingQuotes(this.api, today));
    return this.upcoming.get();
  }
}
