import {
  type ContentFilter,
  type ContentKind,
  inLanguage,
  isAudioKind,
  type Label,
  LENGTHS,
  ORDERS,
  SPOKEN_LANGUAGES,
} from "@savana/core";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useLanguage } from "../useLanguage";
import { useServices } from "../useServices";
import { useSettings } from "../useStored";
import { useFacets } from "./useFacets";
import type { LibraryFilter } from "./useLibrary";

/** What a screen lists before the listener filters it. */
export type Scope = ContentFilter & { kind: ContentKind };

export interface FilterGroup {
  field: "topic" | "speaker" | "length" | "spokenLanguage" | "order";
  options: { value: string; label: string }[];
}

export interface Filters {
  /** The scope together with the listener's choices. */
  filter: LibraryFilter & Scope;
  /** The choices that this scope offers. */
  groups: FilterGroup[];
  hasChoices: boolean;
  change(change: LibraryFilter): void;
  clear(): void;
}

function useFilterGroups(scope: Scope): FilterGroup[] {
  const { t } = useTranslation();
  const language = useLanguage();
  // Without the year, so that a chosen topic keeps its label when a teacher's page changes year.
  const { facets } = useFacets({ ...scope, year: undefined });
  const named = (labels: Label[] = []): FilterGroup["options"] =>
    labels.map((label) => ({ value: label.name, label: inLanguage(label, "name", language) }));
  const lengths = isAudioKind(scope.kind) ? LENGTHS : [];
  const languages = isAudioKind(scope.kind) ? SPOKEN_LANGUAGES : [];

  const groups: FilterGroup[] = [
    {
      field: "length",
      options: lengths.map((value) => ({ value, label: t(`filter.lengths.${value}`) })),
    },
    {
      field: "spokenLanguage",
      options: languages.map((value) => ({ value, label: t(`library.spokenIn.${value}`) })),
    },
    {
      field: "order",
      options: ORDERS.map((value) => ({ value, label: t(`filter.orders.${value}`) })),
    },
    // These are last because an archive has dozens of each.
    { field: "topic", options: named(facets?.topics) },
    { field: "speaker", options: named(facets?.teachers) },
  ];
  return groups.filter(({ field, options }) => options.length > 0 && !scope[field]);
}

/** A list's filters. The spoken language is remembered, and holds for every list of recordings. */
export function useFilters(scope: Scope): Filters {
  const { settings } = useServices();
  const [choices, setChoices] = useState<LibraryFilter>({});
  const remembered = useSettings((state) => state.spokenLanguage) ?? undefined;
  const spokenLanguage = isAudioKind(scope.kind) ? remembered : undefined;

  return {
    filter: { ...choices, spokenLanguage, ...scope },
    groups: useFilterGroups(scope),
    hasChoices: Object.values({ ...choices, spokenLanguage }).some(Boolean),
    change(change) {
      if ("spokenLanguage" in change)
        settings.setState({ spokenLanguage: change.spokenLanguage ?? null });
      else setChoices({ ...choices, ...change });
    },
    clear() {
      setChoices({});
      if (spokenLanguage) settings.setState({ spokenLanguage: null });
    },
  };
}
