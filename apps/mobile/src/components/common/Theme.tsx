import { vars } from "nativewind";
import type { ReactNode } from "react";
import { View, type ViewStyle } from "react-native";
import { type Palette, PALETTES, type ThemeName } from "../../constants/colors";
import { ThemeContext } from "../../hooks/useTheme";

/** "#FFAA33" becomes "255 170 51", to which Tailwind can add an opacity. */
function toChannels(hex: string): string {
  return [1, 3, 5].map((start) => parseInt(hex.slice(start, start + 2), 16)).join(" ");
}

function toVariables(palette: Palette): ViewStyle {
  const entries = Object.entries(palette).map(([name, hex]) => [`--${name}`, toChannels(hex)]);
  return vars(Object.fromEntries(entries));
}

const VARIABLES = { light: toVariables(PALETTES.light), dark: toVariables(PALETTES.dark) };

interface ThemeProps {
  name: ThemeName;
  className?: string;
  children: ReactNode;
}

/** A view that sets the colours of everything in it, both for class names and for `useColors`. */
export function Theme({ name, className, children }: ThemeProps): ReactNode {
  return (
    <ThemeContext value={name}>
      <View className={className} style={VARIABLES[name]}>
        {children}
      </View>
    </ThemeContext>
  );
}
