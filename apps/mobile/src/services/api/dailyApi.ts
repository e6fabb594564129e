import {
  type MonasteryDay,
  monasteryDayPageSchema,
  type Quote,
  quotePageSchema,
} from "@savana/core";
import type { ApiClient } from "./apiClient";

export async function fetchUpcomingQuotes(api: ApiClient, date: string): Promise<Quote[]> {
  return (await api.get("/quotes/upcoming", quotePageSchema, { date })).items;
}

export async function fetchMonasteryDays(api: ApiClient, date: string): Promise<MonasteryDay[]> {
  return (await api.get("/days", monasteryDayPageSchema, { date })).items;
}
