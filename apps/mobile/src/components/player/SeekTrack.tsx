import Slider from "@react-native-community/slider";
import { type ReactNode, useRef } from "react";
import { View } from "react-native";
import { ProgressBar } from "../common/ProgressBar";

// Android keeps the thumb's centre this far from the slider's ends, and iOS half a thumb.
const SLIDER_INSET = 16;

// On Android the slider is about 20 high whatever its style says, too little for a thumb. So it is
// stretched and only takes the touches. iOS sends none to a view that is wholly transparent.
const UNSEEN_AND_TALL = { height: 48, opacity: 0.02, transform: [{ scaleY: 2.5 }] };

// The slider lists all its steps each time it draws. This many is still finer than a finger.
const MOST_STEPS = 600;

interface SeekTrackProps {
  positionSec: number;
  durationSec: number;
  /** Null once the finger lifts. */
  onDrag(positionSec: number | null): void;
  onSeek(positionSec: number): void;
}

/** The track spans its parent exactly, so marks laid over that parent line up with it. */
export function SeekTrack({ positionSec, durationSec, onDrag, onSeek }: SeekTrackProps): ReactNode {
  const grabbedAtSec = useRef<number | null>(null);
  const fraction = positionSec / (durationSec || 1);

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
    <View aria-hidden className="h-target select-none justify-center">
      <ProgressBar fraction={fraction} />
      <View
        className="absolute top-3.5 -ml-2.5 h-5 w-5 rounded-full bg-progress"
        style={{ left: `${fraction * 100}%` }}
      />
      <View
        className="absolute inset-y-0 overflow-hidden"
        style={{ left: -SLIDER_INSET, right: -SLIDER_INSET }}
      >
        <Slider
          value={positionSec}
          maximumValue={durationSec}
          step={Math.ceil(durationSec / MOST_STEPS)}
          tapToSeek
          thumbSize={SLIDER_INSET * 2}
          thumbTintColor="transparent"
          minimumTrackTintColor="transparent"
          maximumTrackTintColor="transparent"
          style={UNSEEN_AND_TALL}
          onSlidingStart={grab}
          onValueChange={(value) => grabbedAtSec.current !== null && onDrag(value)}
          onSlidingComplete={release}
        />
      </View>
    </View>
  );
}
