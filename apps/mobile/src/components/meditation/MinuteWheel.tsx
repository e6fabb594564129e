import WheelPicker, {
  type RenderItemContainerProps,
  useScrollContentOffset,
} from "@quidone/react-native-wheel-picker";
import { SITTING_MINUTES } from "@savana/core";
import { memo, type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Animated, Pressable, View } from "react-native";
import { useLanguage } from "../../hooks/useLanguage";
import { Text } from "../common/Text";

const ROW_HEIGHT = 52;
const NEIGHBOUR_SCALE = 0.62;
const NEIGHBOUR_PULL = 7;
// The rows have a fixed height, and their figures are large to begin with.
const MOST_TEXT_GROWTH = 1.2;

const ROWS = Array.from({ length: SITTING_MINUTES.max }, (_row, index) => ({ value: index + 1 }));

/** The figure takes one half of a row and its unit the other. Sinhala names the unit first. */
const HALVES = {
  en: { figure: "self-start items-end", unit: "right-0 items-start" },
  si: { figure: "self-end items-start", unit: "left-0 items-end" },
};

interface RowProps extends Pick<RenderItemContainerProps<{ value: number }>, "listRef" | "index"> {
  isChosen: boolean;
  half: string;
}

const Row = memo(function Row({ listRef, index, isChosen, half }: RowProps): ReactNode {
  const offset = useScrollContentOffset();
  const around = (outputRange: number[]): Animated.AnimatedInterpolation<number> =>
    offset.interpolate({
      inputRange: [index - 1, index, index + 1].map((row) => row * ROW_HEIGHT),
      outputRange,
      extrapolate: "clamp",
    });

  // Left to itself the wheel glides to a new value, and a slow phone may stop it on the way.
  useEffect(() => {
    if (isChosen) listRef.current?.scrollToIndex({ index, animated: false });
  }, [isChosen, index, listRef]);

  const transform = [
    { translateY: around([-NEIGHBOUR_PULL, 0, NEIGHBOUR_PULL]) },
    { scale: around([NEIGHBOUR_SCALE, 1, NEIGHBOUR_SCALE]) },
  ];
  return (
    <Pressable
      tabIndex={-1}
      onPress={() => listRef.current?.scrollToIndex({ index, animated: true })}
    >
      <View className={`w-1/2 justify-center ${half}`} style={{ height: ROW_HEIGHT }}>
        <Animated.View style={{ transform }}>
          <Text
            strong
            tone={isChosen ? "ink" : "muted"}
            maxFontSizeMultiplier={MOST_TEXT_GROWTH}
            className="min-w-[66px] text-center"
            style={{ fontSize: 30, lineHeight: 40 }}
          >
            {index + 1}
          </Text>
        </Animated.View>
      </View>
    </Pressable>
  );
});

export interface MinuteWheelProps {
  minutes: number;
  onChange(minutes: number): void;
}

export function MinuteWheel({ minutes, onChange }: MinuteWheelProps): ReactNode {
  const { t } = useTranslation();
  const halves = HALVES[useLanguage()];
  return (
    <View aria-hidden className="overflow-hidden">
      <View className={`absolute inset-y-0 w-1/2 justify-center ${halves.unit}`}>
        <Text maxFontSizeMultiplier={MOST_TEXT_GROWTH}>
          {t("practice.minuteUnit", { count: minutes })}
        </Text>
      </View>
      <WheelPicker
        data={ROWS}
        value={minutes}
        itemHeight={ROW_HEIGHT}
        visibleItemCount={3}
        onValueChanged={({ item }) => onChange(item.value)}
        renderOverlay={null}
        renderItemContainer={({ listRef, index, item }) => (
          <Row
            key={index}
            listRef={listRef}
            index={index}
            isChosen={item.value === minutes}
            half={halves.figure}
          />
        )}
      />
    </View>
  );
}
