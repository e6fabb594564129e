import {
  type EditorLabel,
  type EditorSeries,
  inLanguage,
  type LabelFields,
  type LabelMerge,
  type LabelType,
  type Names,
  type SeriesFields,
} from "@savana/core";
import { codeOf, Problem } from "./apiError";
import { api } from "./client";

export async function loadNames(): Promise<Names> {
  return (await api.get("/names")).data;
}

/** Returns the name that items store. */
export async function saveLabel(
  type: LabelType,
  fields: LabelFields,
  existing?: EditorLabel,
): Promise<string> {
  const { name, version } = existing ?? { name: inLanguage(fields, "name", "en"), version: 0 };
  try {
    await api.put("/labels", { ...fields, type, name, version });
    return name;
  } catch (error) {
    throw !existing && codeOf(error) === "changed" ? new Problem("name_taken") : error;
  }
}

/** Returns the series' id. */
export async function saveSeries(fields: SeriesFields, existing?: EditorSeries): Promise<string> {
  if (!existing) return (await api.post<{ id: string }>("/series", fields)).data.id;
  await api.put(`/series/${existing.id}`, { ...fields, version: existing.version });
  return existing.id;
}

export async function mergeLabels(merge: LabelMerge): Promise<void> {
  await api.post("/labels/merge", merge);
}

export async function deleteSeries(id: string): Promise<void> {
  await api.delete(`/series/${id}`);
}
