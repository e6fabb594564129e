import { createContext, use } from "react";
import { useColorScheme } from "react-native";
import { type Palette, PALETTES, type ThemeName } from "../constants/colors";

export const ThemeContext = createContext<ThemeName>("light");

export function useSystemTheme(): ThemeName {
  return useColorScheme() === "dark" ? "dark" : "light";
}

export function useIsDark(): boolean {
  return use(ThemeContext) === "dark";
}

/** The theme's colours, for props that take no class name. */
export function useColors(): Palette {
  return PALETTES[use(ThemeContext)];
}
