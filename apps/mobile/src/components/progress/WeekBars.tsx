import { DAILY_GOAL_SEC, practiceSeconds } from "@savana/core";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { BarChart, type BarChartRenderBarProps } from "react-native-chart-kit/v2";
import { Path } from "react-native-svg";
import { useColors } from "../../hooks/useTheme";
import type { Week } from "../../hooks/progress/useWeek";

export const BARS_HEIGHT = 100;
// The chart keeps this much room for axes even when they are hidden.
const AXIS_ROOM = { top: 18, right: 14, bottom: 34, left: 10 };
// So that a first minute is a low bar, and not a full one.
const LEAST_FULL_BAR_SEC = 4 * DAILY_GOAL_SEC;

type Column = { day: string; listeningSec: number; meditationSec: number };

/** Rounds only the outer ends of a column, so that its two parts meet flush. */
function drawPart({ bar, fill, radius }: BarChartRenderBarProps<Column>): ReactNode {
  const { x, y, width, height, raw, seriesKey } = bar;
  const top = seriesKey === "meditationSec" || raw?.meditationSec === 0 ? radius : 0;
  const foot = seriesKey === "listeningSec" || raw?.listeningSec === 0 ? radius : 0;
  const [right, bottom] = [x + width, y + height];
  const outline = [
    `M${x} ${y + top} Q${x} ${y} ${x + top} ${y}`,
    `H${right - top} Q${right} ${y} ${right} ${y + top}`,
    `V${bottom - foot} Q${right} ${bottom} ${right - foot} ${bottom}`,
    `H${x + foot} Q${x} ${bottom} ${x} ${bottom - foot} Z`,
  ];
  return <Path d={outline.join(" ")} fill={fill} />;
}

/** Seven columns of equal width, with no words: SVG text breaks Sinhala's joined letters. */
export function WeekBars({ days }: Pick<Week, "days">): ReactNode {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const fullBarSec = Math.max(LEAST_FULL_BAR_SEC, ...days.map(({ time }) => practiceSeconds(time)));
  return (
    <View
      aria-hidden
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      className="overflow-hidden"
      style={{ height: BARS_HEIGHT }}
    >
      <View className="absolute" style={{ top: -AXIS_ROOM.top, left: -AXIS_ROOM.left }}>
        <BarChart<Column>
          data={days.map(({ day, time }) => ({ day, ...time }))}
          xKey="day"
          mode="stacked"
          series={[
            { yKey: "listeningSec", color: colors.accent },
            { yKey: "meditationSec", color: colors.leaf },
          ]}
          yDomain={[0, fullBarSec]}
          width={width + AXIS_ROOM.left + AXIS_ROOM.right}
          height={BARS_HEIGHT + AXIS_ROOM.top + AXIS_ROOM.bottom}
          theme={{ background: colors.card, plotBackground: colors.card }}
          barRadius={6}
          barWidthRatio={0.6}
          renderBar={drawPart}
          legend={false}
          showHorizontalGridLines={false}
          showXAxisLabels={false}
          formatYLabel={() => ""}
        />
      </View>
    </View>
  );
}
