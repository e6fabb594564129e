import { localDay } from "@savana/core";
import type { ReactElement } from "react";
import {
  registerWidgetTaskHandler,
  requestPinWidget,
  requestWidgetUpdate,
  type WidgetInfo,
} from "react-native-android-widget";
import type { WidgetName, Widgets } from "../../device/widgets";
import { widgetQuoteOn } from "../../services/daily/widgetContent";
import { PAUSE_ACTION, PlayerWidget } from "./PlayerWidget";
import { QuoteWidget } from "./QuoteWidget";
import { createSnapshots } from "./snapshots";

/** Call it once, while the entry file runs: a widget may be all that Android started it for. */
export function createAndroidWidgets(): Widgets {
  const { quotes, player } = createSnapshots();
  let onPausePressed: (() => void) | undefined;

  async function draw({ widgetName, width, height }: WidgetInfo): Promise<ReactElement> {
    if (widgetName === "PlayerWidget") {
      return <PlayerWidget content={await player.read()} height={height} />;
    }
    const quote = widgetQuoteOn(localDay(Date.now()), await quotes.read());
    return <QuoteWidget quote={quote} width={width} height={height} />;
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
