import type { EditorQuote, Page, QuoteDays, QuoteFields } from "@savana/core";
import { api, LONG_TIMEOUT } from "./client";

export async function loadMonth(month: string): Promise<EditorQuote[]> {
  return (await api.get<Page<EditorQuote>>("/quotes", { params: { month } })).data.items;
}

export async function saveQuote(fields: QuoteFields, existing?: EditorQuote): Promise<void> {
  if (existing) await api.put(`/quotes/${existing.id}`, { ...fields, version: existing.version });
  else await api.post("/quotes", fields);
}

export async function deleteQuote(id: string): Promise<void> {
  await api.delete(`/quotes/${id}`);
}

export async function findTakenDays(days: string[]): Promise<string[]> {
  return (await api.post<QuoteDays>("/quotes/taken-days", { days })).data.days;
}

export async function importQuotes(quotes: QuoteFields[]): Promise<void> {
  await api.post("/quotes/import", { quotes }, LONG_TIMEOUT);
}
