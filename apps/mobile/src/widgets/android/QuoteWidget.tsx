import { APP_LINKS } from "@savana/core";
import type { ReactElement } from "react";
import { PixelRatio } from "react-native";
import { FlexWidget } from "react-native-android-widget";
import { quoteTypeface } from "../../constants/quoteTypeface";
import { type Typeface, typefaceFor } from "../../constants/typography";
import type { WidgetQuote } from "../../device/widgets";
import { card, opens, type WidgetColors, Words } from "./parts";

const PADDING = 14;
const HEADING_AND_SOURCE_HEIGHT = 44;
const LARGER_SIZES = [26, 23, 20];
const SMALLEST_SIZE = 17;
/** An average letter's width, as a share of the font's size. */
const LETTER_WIDTH = 0.5;

interface QuoteWidgetProps {
  quote: WidgetQuote;
  width: number;
  height: number;
  colors: WidgetColors;
}

/** A widget cannot measure text, and the library's own fitting shrinks it past reading. */
function fit(text: string, width: number, height: number): { typeface: Typeface; lines: number } {
  const fontScale = PixelRatio.getFontScale();
  const roomAcross = (width - 2 * PADDING) / fontScale;
  const roomDown = (height - 2 * PADDING) / fontScale - HEADING_AND_SOURCE_HEIGHT;
  const linesAt = (size: number): number =>
    Math.max(1, Math.floor(roomDown / quoteTypeface(text, size).lineHeight));
  const fitsAt = (size: number): boolean =>
    text.length * size * LETTER_WIDTH <= linesAt(size) * roomAcross;

  const size = LARGER_SIZES.find(fitsAt) ?? SMALLEST_SIZE;
  return { typeface: quoteTypeface(text, size), lines: linesAt(size) };
}

export function QuoteWidget({ quote, width, height, colors }: QuoteWidgetProps): ReactElement {
  const { heading, text, source } = quote;
  return (
    <FlexWidget
      {...opens(APP_LINKS.home)}
      accessibilityLabel={`${heading}. ${text} ${source}`}
      style={{ ...card(colors), padding: PADDING }}
    >
      <Words
        text={heading}
        typeface={typefaceFor(heading, "secondary", true)}
        color={colors.accentText}
      />
      <FlexWidget style={{ flex: 1, height: 0, width: "match_parent", justifyContent: "center" }}>
        <Words text={text} color={colors.ink} {...fit(text, width, height)} />
      </FlexWidget>
      <Words text={source} typeface={typefaceFor(source, "caption")} color={colors.muted} />
    </FlexWidget>
  );
}
