import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, use } from "react";
import { KeyboardAvoidingView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { type ColorName, colors } from "../../constants/colors";

interface ScreenProps {
  children: ReactNode;
  background?: ColorName;
  /** Whether the top of the screen is dark, so that the status bar needs light icons. */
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
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  return (
    <View
      className="flex-1"
      style={{ backgroundColor: colors[background], paddingBottom: hasTabBar ? 0 : insets.bottom }}
    >
      {isFocused && <StatusBar style={isDark ? "light" : "dark"} />}
      {/* Android needs the padding too: an edge-to-edge window does not shrink for the keyboard. */}
      <KeyboardAvoidingView
        behavior="padding"
        style={{ flex: 1, paddingTop: isFullBleed ? 0 : insets.top }}
      >
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}
