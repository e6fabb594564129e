import { type ReactNode, useRef } from "react";
import { View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";
import { Icon } from "../common/Icon";

interface SwipeToDeleteProps {
  onSwipe(): void;
  onMovingChange(isMoving: boolean): void;
  children: ReactNode;
}

/** The row springs back by itself, so that a list never recycles one that was left open. */
export function SwipeToDelete({
  onSwipe,
  onMovingChange,
  children,
}: SwipeToDeleteProps): ReactNode {
  const row = useRef<SwipeableMethods>(null);
  return (
    <Swipeable
      ref={row}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => onMovingChange(true)}
      onSwipeableClose={() => onMovingChange(false)}
      onSwipeableWillOpen={() => {
        row.current?.close();
        onSwipe();
      }}
      renderRightActions={() => (
        <View className="w-28 items-center justify-center bg-danger">
          <Icon name="trash-can-outline" tone="surface" size={28} />
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}
