import { Spacer, Text, VStack } from "@expo/ui/swift-ui";
import {
  containerBackground,
  font,
  foregroundStyle,
  frame,
  layoutPriority,
  lineLimit,
  minimumScaleFactor,
  widgetURL,
} from "@expo/ui/swift-ui/modifiers";
import type { WidgetEnvironment } from "expo-widgets";
import type { ReactElement } from "react";
import type { PALETTES } from "../../constants/colors";
import type { WidgetQuote } from "../../device/widgets";

export interface QuoteWidgetProps extends WidgetQuote {
  link: string;
  palettes: typeof PALETTES;
}

/** iOS runs this function's text outside the app, where it sees only its props and @expo/ui. */
export function QuoteWidget(props: QuoteWidgetProps, environment: WidgetEnvironment): ReactElement {
  "widget";
  const isDark = environment.colorScheme === "dark";
  // While it loads, iOS draws the widget with no props.
  if (!props.palettes) {
    return <Spacer modifiers={[containerBackground(isDark ? "black" : "white", "widget")]} />;
  }

  const colors = isDark ? props.palettes.dark : props.palettes.light;
  return (
    <VStack
      alignment="leading"
      spacing={2}
      modifiers={[
        frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: "leading" }),
        containerBackground(colors.faint, "widget"),
        widgetURL(props.link),
      ]}
    >
      <Text
        modifiers={[font({ size: 14, weight: "semibold" }), foregroundStyle(colors.accentText)]}
      >
        {props.heading}
      </Text>
      <Spacer minLength={0} />
      <Text
        modifiers={[
          font({ size: environment.widgetFamily === "systemLarge" ? 26 : 19, design: "serif" }),
          foregroundStyle(colors.ink),
          minimumScaleFactor(0.7),
          layoutPriority(1),
        ]}
      >
        {props.text}
      </Text>
      <Spacer minLength={0} />
      <Text modifiers={[font({ size: 12 }), foregroundStyle(colors.muted), lineLimit(1)]}>
        {props.source}
      </Text>
    </VStack>
  );
}
