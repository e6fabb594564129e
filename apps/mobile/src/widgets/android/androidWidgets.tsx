import { localDay } from "@savana/core";
import {
  registerWidgetTaskHandler,
  requestPinWidget,
  requestWidgetUpdate,
  type WidgetInfo,
  type WidgetRepresentation,
} from "react-native-android-widget";
import { type WidgetName, widgetQuoteOn, type Widgets } from "../../device/widgets";
import { inBothThemes } from "./parts";
import { PAUSE_ACTION, PlayerWidget } from "./PlayerWidget";
import { QuoteWidget } from "./QuoteWidget";
import { createSnapshots } from "./snapshots";

/** Call it once, while the entry file runs: a widget may be all that Android started it for. */
export function createAndroidWidgets(): Widgets {
  const { quotes, player } = createSnapshots();
  let onPausePressed: (() => void) | undefined;

  async function draw({ widgetName, width, height }: WidgetInfo): Promise<WidgetRepresentation> {
    if (widgetName === "PlayerWidget") {
      const content = await player.read();
      return inBothThemes((colors) => (
        <PlayerWidget content={content} height={height} colors={colors} />
      ));
    }
    const quote = widgetQuoteOn(localDay(Date.now()), await quotes.read());
    return inBothThemes((colors) => (
      <QuoteWidget quote={quote} width={width} height={height} colors={colors} />
    ));
  }

  function redraw(widgetName: WidgetName): Promise<void> {
    return requestWidgetUpdate({ widgetName, renderWidget: draw });
  }

  registerWidgetTaskHandler(async ({ widgetInfo, clickAction, renderWidget }) => {
    if (clickAction === PAUSE_ACTION) onPausePressed?.();
    renderWidget(await draw(widgetInfo));
  });

  return {
    async showQuotes(content) {
      await Promise.all([quotes.write(content), redraw("QuoteWidget")]);
    },

    async showPlayer(content) {
      // The stored copy is read only after the app has died, and by then nothing plays.
      const status = content.status === "playing" ? "paused" : content.status;
      await Promise.all([player.write(content, { ...content, status }), redraw("PlayerWidget")]);
    },

    onPausePressed(listener) {
      onPausePressed = listener;
    },

    offerToAdd: (widgetName) => requestPinWidget({ widgetName }),
  };
}
