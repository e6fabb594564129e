import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { useOverlay } from "../../hooks/useOverlay";

/**
 * A card over the dimmed screen, open for as long as it is rendered at the app's root. It is no
 * `Modal`: iOS refuses to present one over a share sheet, and the unseen Modal then takes every touch.
 */
export function Dialog({ onClose, children }: { onClose(): void; children: ReactNode }): ReactNode {
  useOverlay(onClose);
  return (
    <Animated.View role="dialog" aria-modal entering={FadeIn} style={StyleSheet.absoluteFill}>
      <ScrollView
        className="bg-scrim/50"
        contentContainerClassName="grow items-center justify-center px-gutter py-16"
        alwaysBounceVertical={false}
      >
        <View className="w-full max-w-[360px] gap-3 rounded-sheet bg-card p-6">{children}</View>
      </ScrollView>
    </Animated.View>
  );
}
