import {
  type Bilingual,
  type EditorLabel,
  type EditorSeries,
  inLanguage,
  type Language,
  type Names,
} from "@savana/core";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { loadNames } from "../services/api/namesApi";

export const NAME_TYPES = ["speaker", "topic", "series"] as const;
export type NameType = (typeof NAME_TYPES)[number];

/** A speaker, topic or series as lists and pickers show it. `value` is what an item stores. */
export interface NameChoice extends Bilingual<"name"> {
  type: NameType;
  value: string;
  itemCount: number;
  label?: EditorLabel;
  series?: EditorSeries;
}

function toChoices(names: Names): NameChoice[] {
  const labels = names.labels.map((label) => ({
    type: label.type,
    value: label.name,
    nameSi: label.nameSi ?? label.name,
    nameEn: label.nameEn ?? label.name,
    itemCount: label.itemCount,
    label,
  }));
  const allSeries = names.series.map((series) => ({
    type: "series" as const,
    value: series.id,
    nameSi: series.titleSi,
    nameEn: series.titleEn,
    itemCount: series.itemCount,
    series,
  }));
  return [...labels, ...allSeries];
}

export function useNames(): UseQueryResult<NameChoice[]> {
  return useQuery({ queryKey: ["names"], queryFn: loadNames, select: toChoices });
}

export function useYears(): number[] {
  return useQuery({ queryKey: ["names"], queryFn: loadNames }).data?.years ?? [];
}

export function useNameOf(language: Language): (type: NameType, value: string) => string {
  const { data: choices } = useNames();
  return (type, value) => {
    const choice = choices?.find((each) => each.type === type && each.value === value);
    if (choice) return inLanguage(choice, "name", language);
    return type === "series" ? "…" : value;
  };
}
