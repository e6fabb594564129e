import { APP_LINKS, localDay, QUOTE_DAYS_AHEAD } from "@savana/core";
import dayjs from "dayjs";
import { createWidget, type WidgetTimelineEntry } from "expo-widgets";
import { PALETTES } from "../../constants/colors";
import {
  PLAYING_BELIEVED_MS,
  type PlayerWidgetContent,
  type QuoteWidgetContent,
  widgetQuoteOn,
  type Widgets,
} from "../../device/widgets";
import { PlayerWidget, type PlayerWidgetProps } from "./PlayerWidget";
import { QuoteWidget, type QuoteWidgetProps } from "./QuoteWidget";
import { sharedScene, shareScenes } from "./sharedScenes";

// Timelines are stored in UserDefaults, which cannot hold null: keep it out of every entry's props.

/** An entry for now, and one at each local midnight ahead. */
function quoteTimeline(content: QuoteWidgetContent): WidgetTimelineEntry<QuoteWidgetProps>[] {
  const now = dayjs();
  const midnights = Array.from({ length: QUOTE_DAYS_AHEAD }, (_day, index) =>
    now.add(index + 1, "day").startOf("day"),
  );
  return [now, ...midnights].map((moment) => {
    const quote = widgetQuoteOn(localDay(moment.valueOf()), content);
    return { date: moment.toDate(), props: { ...quote, link: APP_LINKS.home, palettes: PALETTES } };
  });
}

/** "Playing" turns to "paused" by itself, unless the app is still there to say it again. */
function playerTimeline(content: PlayerWidgetContent): WidgetTimelineEntry<PlayerWidgetProps>[] {
  const props = {
    ...content,
    pictureUrl: sharedScene(content.scene).uri,
    links: APP_LINKS,
    palettes: PALETTES,
  };
  const now = { date: new Date(), props };
  if (content.status !== "playing") return [now];
  const lapse = new Date(Date.now() + PLAYING_BELIEVED_MS);
  return [now, { date: lapse, props: { ...props, status: "paused" } }];
}

export function createIosWidgets(): Widgets {
  const quoteWidget = createWidget("QuoteWidget", QuoteWidget);
  const playerWidget = createWidget("PlayerWidget", PlayerWidget);
  // On a full phone the widget goes without its picture.
  const scenesShared = shareScenes().catch(() => undefined);

  return {
    showQuotes: async (content) => quoteWidget.updateTimeline(quoteTimeline(content)),

    async showPlayer(content) {
      await scenesShared;
      playerWidget.updateTimeline(playerTimeline(content));
    },

    onPausePressed: () => undefined,
  };
}
