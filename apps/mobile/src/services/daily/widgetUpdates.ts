import type { Quote } from "@savana/core";
import { PLAYING_BELIEVED_MS } from "../../device/widgets";
import type { StoredValue } from "../../stores/storage/storedValue";
import type { Foundation } from "../foundation";
import type { Player } from "../playback/player";
import { playerWidgetContent, quoteWidgetContent } from "./widgetContent";

const REPEAT_PLAYING_MS = PLAYING_BELIEVED_MS - 60_000;

/** Feeds one widget. Drawing costs battery, so unchanged content is not sent unless asked for. */
class WidgetFeed<Content> {
  sentAtMs = 0;
  private sentJson?: string;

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

  /** Waits for the first `send`, because until then the stored data is only half read. */
  sendIfChanged(): void {
    if (this.sentJson !== undefined && this.sentJson !== JSON.stringify(this.read())) this.send();
  }
}

export function keepWidgetsCurrent(
  { device, i18n, owner, settings: { language } }: Foundation,
  quotes: StoredValue<Quote[]>,
  player: Player,
): void {
  const quoteFeed = new WidgetFeed(
    () => quoteWidgetContent(quotes.get(), i18n.t, language.get()),
    (content) => device.widgets.showQuotes(content),
  );
  const playerFeed = new WidgetFeed(
    () => playerWidgetContent(player.store.getState(), i18n.t, language.get()),
    (content) => device.widgets.showPlayer(content),
  );

  for (const feed of [quoteFeed, playerFeed]) {
    owner.opened.subscribe(() => feed.send());
    language.store.subscribe(() => feed.sendIfChanged());
  }

  quotes.store.subscribe(() => quoteFeed.sendIfChanged());
  // The day or the time zone may have changed while the app was away.
  device.lifecycle.onForegroundChange((isForeground) => isForeground && quoteFeed.send());

  player.store.subscribe(() => playerFeed.sendIfChanged());
  player.ticks.subscribe(() => {
    if (Date.now() - playerFeed.sentAtMs >= REPEAT_PLAYING_MS) playerFeed.send();
  });
  device.widgets.onPausePressed(() => player.pause());
}
