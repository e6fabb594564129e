import type { Language } from "@savana/core";
import { useServices } from "./useServices";
import { useStoredValue } from "./useStored";

export function useLanguage(): Language {
  return useStoredValue(useServices().settings.language);
}
