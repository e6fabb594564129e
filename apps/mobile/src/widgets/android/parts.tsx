import type { ReactElement } from "react";
import {
  type ClickActionProps,
  type FlexWidgetStyle,
  type HexColor,
  TextWidget,
  type WidgetRepresentation,
} from "react-native-android-widget";
import { type ColorName, PALETTES } from "../../constants/colors";
import type { Typeface } from "../../constants/typography";

export type WidgetColors = Record<ColorName, HexColor>;

/** The launcher shows the one that matches the system's theme. */
export function inBothThemes(draw: (colors: WidgetColors) => ReactElement): WidgetRepresentation {
  return { light: draw(PALETTES.light as WidgetColors), dark: draw(PALETTES.dark as WidgetColors) };
}

export function card(colors: WidgetColors): FlexWidgetStyle {
  return {
    width: "match_parent",
    height: "match_parent",
    borderRadius: 20,
    backgroundColor: colors.faint,
  };
}

export function opens(uri: string): ClickActionProps {
  return { clickAction: "OPEN_URI", clickActionData: { uri } };
}

interface WordsProps {
  text: string;
  typeface: Typeface;
  color: HexColor;
  lines?: number;
}

export function Words({ text, typeface, color, lines = 1 }: WordsProps): ReactElement {
  // A face that plugins/withWidgets.js does not list is drawn in the phone's own, at this weight.
  const fontWeight = typeface.fontFamily.endsWith("SemiBold") ? "600" : "normal";
  return (
    <TextWidget
      text={text}
      maxLines={lines}
      truncate="END"
      style={{ ...typeface, fontWeight, color }}
    />
  );
}
