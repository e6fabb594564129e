import type { Language } from "@savana/core";
import { useSettings } from "./useStored";

export function useLanguage(): Language {
  return useSettings((settings) => settings.language);
}
