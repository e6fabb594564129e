import type { i18n as I18n } from "i18next";
import type { Device } from "../../device/device";
import {
  PLAYING_BELIEVED_MS,
  type PlayerWidgetContent,
  type QuoteWidgetContent,
} from "../../device/widgets";
import type { Settings } from "../../stores/settings";
import type { NextTalk } from "../playback/nextTalk";
import type { Player } from "../playback/player";
import type { Quotes } from "./quotes";
import { playerWidgetContent, quoteWidgetContent } from "./widgetContent";

const REPEAT_PLAYING_MS = PLAYING_BELIEVED_MS - 60_000;

/** Feeds one widget. Drawing costs battery, so unchanged content is not sent unless asked for. */
class WidgetFeed<Content> {
  sentAtMs = 0;
  private sentJson = "";

  constructor(
    private readonly read: () => Content,
    private readonly show: (content: Content) => Promise<void>,
  ) {}

  send(): void {
    const content = this.read();
    this.sentJson = JSON.stringify(content);
    this.sentAtMs = Date.now();
    // A widget that cannot be drawn must not disturb listening. The next change tries again.
    this.show(content).catch(() => (this.sentJson = ""));
  }

  sendIfChanged(): void {
    if (this.sentJson !== JSON.stringify(this.read())) this.send();
  }
}

interface Dependencies {
  device: Pick<Device, "lifecycle" | "widgets">;
  i18n: I18n;
  nextTalk: NextTalk;
  player: Player;
  quotes: Quotes;
  settings: Settings;
}

/** Keeps the home screen's widgets current. */
export class WidgetUpdates {
  private readonly quoteFeed: WidgetFeed<QuoteWidgetContent>;
  private readonly playerFeed: WidgetFeed<PlayerWidgetContent>;

  constructor({ device, i18n, nextTalk, player, quotes, settings }: Dependencies) {
    this.quoteFeed = new WidgetFeed(
      () => {
        const { language } = settings.getState();
        return quoteWidgetContent(quotes.upcoming.get(), i18n.getFixedT(language), language);
      },
      (content) => device.widgets.showQuotes(content),
    );
    this.playerFeed = new WidgetFeed(
      () => {
        const { language } = settings.getState();
        const shown = { item: nextTalk.talkToPlay, status: player.state.status };
        return playerWidgetContent(shown, i18n.getFixedT(language), language);
      },
      (content) => device.widgets.showPlayer(content),
    );
    const { quoteFeed, playerFeed } = this;

    settings.subscribe(() => quoteFeed.sendIfChanged());
    quotes.upcoming.store.subscribe(() => quoteFeed.sendIfChanged());
    // The day or the time zone may have changed while the app was away.
    device.lifecycle.onForegroundChange((isForeground) => isForeground && quoteFeed.send());

    settings.subscribe(() => playerFeed.sendIfChanged());
    nextTalk.store.subscribe(() => playerFeed.sendIfChanged());
    player.store.subscribe(() => {
      if (Date.now() - playerFeed.sentAtMs >= REPEAT_PLAYING_MS) playerFeed.send();
      else playerFeed.sendIfChanged();
    });
    device.widgets.onPausePressed(() => player.pause());
  }

  sendAll(): void {
    this.quoteFeed.send();
    this.playerFeed.send();
  }
}
