import { APP_LINKS } from "@savana/core";
import type { ReactElement } from "react";
import { PixelRatio } from "react-native";
import { FlexWidget, ImageWidget, SvgWidget } from "react-native-android-widget";
import { SCENES } from "../../constants/scenes";
import { typefaceFor } from "../../constants/typography";
import type { PlayerWidgetContent } from "../../device/widgets";
import { card, opens, type WidgetColors, Words } from "./parts";

export const PAUSE_ACTION = "PAUSE";

const PLAY_SHAPE = "M19 15v18l15-9z";
const PAUSE_SHAPE = "M17 16h5v16h-5zM26 16h5v16h-5z";
const PADDING = 12;
const HEIGHT_FOR_TWO_LINES = 84;

function PlayButton({ content, colors }: Omit<PlayerWidgetProps, "height">): ReactElement {
  const isPlaying = content.status === "playing";
  const shape = isPlaying ? PAUSE_SHAPE : PLAY_SHAPE;
  return (
    <SvgWidget
      // Android lets no app start audio from the background, so Play opens the app.
      {...(isPlaying ? { clickAction: PAUSE_ACTION } : opens(APP_LINKS.play))}
      accessibilityLabel={isPlaying ? content.pauseLabel : content.playLabel}
      svg={`<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 48 48"><path d="${shape}" fill="${colors.onAccent}"/></svg>`}
      style={{ width: 48, height: 48, borderRadius: 24, backgroundColor: colors.accent }}
    />
  );
}

interface PlayerWidgetProps {
  content: PlayerWidgetContent;
  height: number;
  colors: WidgetColors;
}

export function PlayerWidget({ content, height, colors }: PlayerWidgetProps): ReactElement {
  const { title, subtitle } = content;
  const pictureSize = Math.min(Math.max(height - 2 * PADDING, 40), 64);
  const titleLines = height / PixelRatio.getFontScale() >= HEIGHT_FOR_TWO_LINES ? 2 : 1;
  return (
    <FlexWidget
      {...opens(content.status === "empty" ? APP_LINKS.home : APP_LINKS.player)}
      accessibilityLabel={`${title}. ${subtitle}`}
      style={{
        ...card(colors),
        flexDirection: "row",
        alignItems: "center",
        paddingHorizontal: PADDING,
      }}
    >
      <ImageWidget
        image={SCENES[content.scene].picture}
        imageWidth={pictureSize}
        imageHeight={pictureSize}
        radius={12}
      />
      <FlexWidget style={{ flex: 1, width: 0, paddingHorizontal: PADDING }}>
        <Words
          text={title}
          typeface={typefaceFor(title, "secondary", true)}
          color={colors.ink}
          lines={titleLines}
        />
        <Words text={subtitle} typeface={typefaceFor(subtitle, "caption")} color={colors.muted} />
      </FlexWidget>
      {content.status !== "empty" && <PlayButton content={content} colors={colors} />}
    </FlexWidget>
  );
}
