import type { ReactElement } from "react";
import {
  type ClickActionProps,
  type FlexWidgetStyle,
  type HexColor,
  TextWidget,
} from "react-native-android-widget";
import { type ColorName, PALETTES } from "../../constants/colors";
import type { Typeface } from "../../constants/typography";

export const palette = PALETTES.light as Record<ColorName, HexColor>;

export const CARD: FlexWidgetStyle = {
  width: "match_parent",
  height: "match_parent",
  borderRadius: 20,
  backgroundColor: palette.faint,
};

export function opens(uri: string): ClickActionProps {
  return { clickAction: "OPEN_URI", clickActionData: { uri } };
}

interface WordsProps {
  text: string;
  typeface: Typeface;
  tone: ColorName;
  lines?: number;
}

export function Words({ text, typeface, tone, lines = 1 }: WordsProps): ReactElement {
  // A face that plugins/withWidgets.js does not list is drawn in the phone's own, at this weight.
  const fontWeight = typeface.fontFamily.endsWith("SemiBold") ? "600" : "normal";
  return (
    <TextWidget
      text={text}
      maxLines={lines}
      truncate="END"
      style={{ ...typeface, fontWeight, color: palette[tone] }}
    />
  );
}
