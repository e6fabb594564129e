import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { useServices } from "../../hooks/useServices";
import { Text } from "./Text";
import { Theme } from "./Theme";

/** Draws `overlays.toast` at the top, where neither the keyboard nor the mini player covers it. */
export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  const toast = useStore(useServices().overlays.store, (overlays) => overlays.toast);
  if (!toast) return null;
  return (
    <View
      className="absolute inset-x-0 items-center px-gutter"
      style={{ top: insets.top + 12, pointerEvents: "none" }}
    >
      <Theme name="dark">
        <View className="rounded-control border border-line bg-control px-4 py-3">
          <Text role="alert" variant="secondary" className="text-center">
            {toast}
          </Text>
        </View>
      </Theme>
    </View>
  );
}
