import { HStack, Image, Link, Spacer, Text, VStack } from "@expo/ui/swift-ui";
import {
  accessibilityHidden,
  accessibilityLabel,
  background,
  clipShape,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  resizable,
  widgetURL,
} from "@expo/ui/swift-ui/modifiers";
import type { APP_LINKS } from "@savana/core";
import type { WidgetEnvironment } from "expo-widgets";
import type { ReactElement } from "react";
import type { PALETTES } from "../../constants/colors";
import type { PlayerWidgetContent } from "../../device/widgets";

export interface PlayerWidgetProps extends PlayerWidgetContent {
  pictureUrl: string;
  links: typeof APP_LINKS;
  palettes: typeof PALETTES;
}

/** iOS runs this function's text outside the app, where it sees only its props and @expo/ui. */
export function PlayerWidget(
  props: PlayerWidgetProps,
  environment: WidgetEnvironment,
): ReactElement {
  "widget";
  const isDark = environment.colorScheme === "dark";
  // While it loads, iOS draws the widget with no props.
  if (!props.palettes) {
    return <Spacer modifiers={[containerBackground(isDark ? "black" : "white", "widget")]} />;
  }

  const colors = isDark ? props.palettes.dark : props.palettes.light;
  const isPlaying = props.status === "playing";
  const link = props.status === "empty" ? props.links.home : props.links.player;
  return (
    <HStack spacing={12} modifiers={[containerBackground(colors.faint, "widget"), widgetURL(link)]}>
      <Image
        uiImage={props.pictureUrl}
        modifiers={[
          resizable(),
          frame({ width: 88, height: 88 }),
          clipShape("roundedRectangle", 12),
          accessibilityHidden(true),
        ]}
      />
      <VStack
        alignment="leading"
        spacing={4}
        modifiers={[frame({ maxWidth: Infinity, alignment: "leading" })]}
      >
        <Text modifiers={[font({ size: 16, weight: "semibold" }), foregroundStyle(colors.ink)]}>
          {props.title}
        </Text>
        <Text modifiers={[font({ size: 14 }), foregroundStyle(colors.muted), lineLimit(2)]}>
          {props.subtitle}
        </Text>
      </VStack>
      {props.status !== "empty" && (
        <Link
          destination={isPlaying ? props.links.pause : props.links.play}
          modifiers={[accessibilityLabel(isPlaying ? props.pauseLabel : props.playLabel)]}
        >
          <Image
            systemName={isPlaying ? "pause.fill" : "play.fill"}
            color={colors.onAccent}
            size={22}
            modifiers={[
              frame({ width: 52, height: 52 }),
              background(colors.accent),
              clipShape("circle"),
            ]}
          />
        </Link>
      )}
    </HStack>
  );
}
