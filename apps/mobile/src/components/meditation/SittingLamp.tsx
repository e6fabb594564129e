import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { useColors } from "../../hooks/useTheme";
import { useSitting } from "../../hooks/meditation/useSitting";
import { Scene } from "../common/Scene";

const RING = { cx: 50, cy: 50, r: 49, fill: "none", strokeWidth: 1.7 };
const RING_LENGTH = 2 * Math.PI * RING.r;

function Ring(): ReactNode {
  const colors = useColors();
  const fraction = useSitting(({ elapsedSec, plan }) => elapsedSec / (plan.minutes * 60));
  return (
    <Svg viewBox="0 0 100 100" width="100%" height="100%">
      <Circle {...RING} stroke={colors.emberRaised} />
      <Circle
        {...RING}
        stroke={colors.accent}
        strokeLinecap="round"
        strokeDasharray={[RING_LENGTH * fraction, RING_LENGTH]}
        transform="rotate(-90 50 50)"
      />
    </Svg>
  );
}

/** A still lamp, in a ring that closes as the sitting goes on. */
export function SittingLamp(): ReactNode {
  const { width, height } = useWindowDimensions();
  const size = Math.min(width * 0.75, height * 0.35);
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Scene name="lamp" className="absolute inset-[5%] rounded-full" />
      <Ring />
    </View>
  );
}
