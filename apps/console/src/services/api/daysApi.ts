import type { DayFields, EditorDay, Page } from "@savana/core";
import { api } from "./client";

export async function loadDays(year: number): Promise<EditorDay[]> {
  return (await api.get<Page<EditorDay>>("/days", { params: { year } })).data.items;
}

export async function saveDay(fields: DayFields, existing?: EditorDay): Promise<void> {
  if (existing) await api.put(`/days/${existing.id}`, { ...fields, version: existing.version });
  else await api.post("/days", fields);
}

export async function deleteDay(id: string): Promise<void> {
  await api.delete(`/days/${id}`);
}
