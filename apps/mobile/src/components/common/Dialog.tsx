import type { ReactNode } from "react";
import { Modal, ScrollView, View } from "react-native";

/** A card over the dimmed screen, open for as long as it is rendered. */
export function Dialog({ onClose, children }: { onClose(): void; children: ReactNode }): ReactNode {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <ScrollView
        className="bg-ink/50"
        contentContainerClassName="grow items-center justify-center px-gutter py-16"
      >
        <View className="w-full max-w-[360px] gap-3 rounded-sheet bg-surface p-6">{children}</View>
      </ScrollView>
    </Modal>
  );
}
