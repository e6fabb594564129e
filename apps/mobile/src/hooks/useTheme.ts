import { createContext, use } from "react";
import { type Palette, PALETTES, type ThemeName } from "../constants/colors";

export const ThemeContext = createContext<ThemeName>("light");

export function useIsDark(): boolean {
  return use(ThemeContext) === "dark";
}

/** The theme's colours, for props that take no class name. */
export function useColors(): Palette {
  return PALETTES[use(ThemeContext)];
}
