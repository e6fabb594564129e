import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useIsFocused } from "@react-navigation/native";
import { NavigationBar } from "expo-navigation-bar";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, use, useState } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { ColorName } from "../../constants/colors";
import { useColors, useIsDark } from "../../hooks/useTheme";
import { useKeyboardTop } from "../../hooks/useKeyboardTop";

interface ScreenProps {
  children: ReactNode;
  background?: ColorName;
  /** The top of the screen is dark in the light theme too, so the status bar needs light icons. */
  isDark?: boolean;
  /** Lets a scene run under the status bar. The screen then keeps its own controls clear of it. */
  isFullBleed?: boolean;
}

/** The root of every screen. It keeps content clear of the system bars and the keyboard. */
export function Screen({
  children,
  background = "surface",
  isDark,
  isFullBleed,
}: ScreenProps): ReactNode {
  const colors = useColors();
  const isThemeDark = useIsDark();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  // KeyboardAvoidingView would miss a keyboard that is open already, as between sign-in's steps.
  const keyboardTop = useKeyboardTop();
  const [height, setHeight] = useState(0);
  const underKeyboard = isFocused ? height - keyboardTop : 0;

  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      className="flex-1"
      style={{
        backgroundColor: colors[background],
        paddingTop: isFullBleed ? 0 : insets.top,
        paddingBottom: Math.max(underKeyboard, hasTabBar ? 0 : insets.bottom),
      }}
    >
      {isFocused && <StatusBar style={isThemeDark || isDark ? "light" : "dark"} />}
      {/* Without `hidden`, the library sets it when Android drops the screen, and that call fails. */}
      {isFocused && <NavigationBar style={isThemeDark ? "light" : "dark"} hidden={false} />}
      {children}
    </View>
  );
}
