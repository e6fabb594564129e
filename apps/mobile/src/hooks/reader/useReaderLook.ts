import { useMemo } from "react";
import { PALETTES } from "../../constants/colors";
import { READER_THEMES, type ReaderLook, type ReaderThemeName } from "../../constants/readerLook";
import { useServices } from "../useServices";
import { useStoredValue } from "../useStored";
import { useIsDark } from "../useTheme";

export function useReaderThemeName(): ReaderThemeName {
  const isDark = useIsDark();
  return useStoredValue(useServices().reading.theme) ?? (isDark ? "dark" : "sepia");
}

export function useReaderLook(): ReaderLook {
  const { reading } = useServices();
  const fontSize = useStoredValue(reading.fontSize);
  const theme = READER_THEMES[useReaderThemeName()];
  return useMemo(() => {
    const ink = PALETTES.light[theme.ink];
    return { ...theme, fontSize, fillColor: `${ink}12`, ruleColor: `${ink}29` };
  }, [fontSize, theme]);
}
