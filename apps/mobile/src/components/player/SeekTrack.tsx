import Slider from "@react-native-community/slider";
import { type ReactNode, useRef } from "react";
import { Platform, View, type ViewStyle } from "react-native";
import { useColors } from "../../hooks/useTheme";

// The library puts this style on a view around the native slider, which on Android is about 20
// high. In a row it stretches to the full height. On iOS it is always 40 high.
const TALL: ViewStyle = { height: 48, flexDirection: Platform.OS === "ios" ? "column" : "row" };

// The slider lists all its steps each time it draws. This many is still finer than a finger.
const MOST_STEPS = 600;

interface SeekTrackProps {
  positionSec: number;
  durationSec: number;
  /** Null once the finger lifts. */
  onDrag(positionSec: number | null): void;
  onSeek(positionSec: number): void;
}

/** The thumb's centre travels the parent's width, so marks laid over the parent line up with it. */
export function SeekTrack({ positionSec, durationSec, onDrag, onSeek }: SeekTrackProps): ReactNode {
  const colors = useColors();
  const grabbedAtSec = useRef<number | null>(null);

  function grab(value: number): void {
    grabbedAtSec.current = value;
    onDrag(value);
  }

  // The player shows a seek's target at once, so the thumb stays where it was let go.
  function release(value: number): void {
    if (value !== grabbedAtSec.current) onSeek(value);
    grabbedAtSec.current = null;
    onDrag(null);
  }

  return (
    <View aria-hidden className="-mx-2.5 select-none">
      <Slider
        value={positionSec}
        maximumValue={durationSec}
        step={Math.ceil(durationSec / MOST_STEPS)}
        tapToSeek
        thumbSize={24}
        thumbTintColor={colors.progress}
        minimumTrackTintColor={colors.progress}
        maximumTrackTintColor={colors.line}
        style={TALL}
        onSlidingStart={grab}
        onValueChange={(value) => grabbedAtSec.current !== null && onDrag(value)}
        onSlidingComplete={release}
      />
    </View>
  );
}
