import { type Quote, quotePageSchema } from "@savana/core";
import type { ApiClient } from "./apiClient";

export async function fetchUpcomingQuotes(api: ApiClient, date: string): Promise<Quote[]> {
  return (await api.get("/quotes/upcoming", quotePageSchema, { date })).items;
}
