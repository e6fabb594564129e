import lightColors from "@savana/theme/colors.json";
import darkColors from "@savana/theme/darkColors.json";

export const THEME_CHOICES = ["system", "light", "dark"] as const;
export type ThemeChoice = (typeof THEME_CHOICES)[number];

export type ThemeName = "light" | "dark";
export type ColorName = keyof typeof lightColors;
export type Palette = Record<ColorName, string>;

/** A component takes the palette in use from `useColors`. */
export const PALETTES: Record<ThemeName, Palette> = {
  light: lightColors,
  dark: { ...lightColors, ...darkColors },
};

export const CARD_SHADOW = { boxShadow: `0 2px 10px ${lightColors.scrim}14` };
export const SHEET_SHADOW = { boxShadow: `0 -4px 16px ${lightColors.scrim}24` };
