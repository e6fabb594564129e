import { type ReactNode, useRef, useState } from "react";
import { View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";
import { Icon } from "../common/Icon";

interface SwipeToDeleteProps {
  onSwipe(): void;
  children: ReactNode;
}

/** The row springs back by itself, so that a list never recycles one that was left open. */
export function SwipeToDelete({ onSwipe, children }: SwipeToDeleteProps): ReactNode {
  const row = useRef<SwipeableMethods>(null);
  const [isMoving, setIsMoving] = useState(false);
  return (
    <Swipeable
      ref={row}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setIsMoving(true)}
      onSwipeableWillClose={() => setIsMoving(false)}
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
      {/* The end of a swipe must not also count as a tap on the row. */}
      <View style={{ pointerEvents: isMoving ? "none" : "auto" }}>{children}</View>
    </Swipeable>
  );
}
