import { inLanguage, type Quote, quoteSource, sceneFor } from "@savana/core";
import AppIcon from "@savana/theme/art/app-icon.svg";
import type { ReactNode } from "react";
import { type TextStyle, View } from "react-native";
import { quoteTypeface } from "../../constants/quoteTypeface";
import { useLanguage } from "../../hooks/useLanguage";
import { Scene } from "../common/Scene";
import { Text, type TextProps } from "../common/Text";
import { Theme } from "../common/Theme";

/** Every measure below is for a picture of this width, and is scaled to the real one. */
const DRAWN_WIDTH = 360;

function textSizeFor({ length }: string): number {
  if (length <= 100) return 23;
  if (length <= 220) return 20;
  return length <= 450 ? 18 : 16;
}

/** The picture is for someone else's screen, so this phone's text size does not apply. */
function Line(props: TextProps): ReactNode {
  return <Text allowFontScaling={false} className="self-stretch text-center" {...props} />;
}

/** A quote set for sharing: four wide by five high, and taller when the quote needs it. */
export function QuotePicture({ quote, width }: { quote: Quote; width: number }): ReactNode {
  const language = useLanguage();
  const text = inLanguage(quote, "text", language);
  const unit = width / DRAWN_WIDTH;
  const sized = (size: number): TextStyle => ({ fontSize: size * unit, lineHeight: 20 * unit });

  return (
    <Theme name="light">
      <View className="bg-faint" style={{ width, minHeight: 450 * unit }}>
        <View style={{ height: 260 * unit }}>
          <Scene name={sceneFor(quote.id)} className="flex-1" />
        </View>
        <View
          className="grow items-center bg-faint"
          style={{ marginTop: -20 * unit, borderRadius: 20 * unit, padding: 22 * unit }}
        >
          <View className="grow justify-center self-stretch" style={{ gap: 8 * unit }}>
            <Line style={quoteTypeface(text, textSizeFor(text) * unit)}>{text}</Line>
            <Line strong tone="accentText" style={sized(13)}>
              {quoteSource(quote, language)}
            </Line>
          </View>
          <View className="flex-row" style={{ marginTop: 18 * unit, gap: 7 * unit }}>
            <View className="overflow-hidden" style={{ borderRadius: 5 * unit }}>
              <AppIcon width={20 * unit} height={20 * unit} />
            </View>
            <Line variant="title" tone="muted" style={sized(15)}>
              සවන · Savana
            </Line>
          </View>
        </View>
      </View>
    </Theme>
  );
}
