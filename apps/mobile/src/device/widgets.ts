import { quoteFor, type SceneName } from "@savana/core";
import type { TFunction } from "i18next";

/** A killed app cannot say that it stopped playing, so a widget believes it for this long only. */
export const PLAYING_BELIEVED_MS = 6 * 60 * 1000;

/** As in plugins/withWidgets.js. */
export type WidgetName = "QuoteWidget" | "PlayerWidget";

export interface QuoteWidgetContent {
  heading: string;
  /** In order of their days. The widget moves through them without the app. */
  quotes: { showOn: string; text: string; source: string }[];
  emptyMessage: string;
}

export interface PlayerWidgetContent {
  status: "empty" | "paused" | "playing";
  title: string;
  subtitle: string;
  scene: SceneName;
  playLabel: string;
  pauseLabel: string;
}

/** The home screen's widgets. They get finished words, because they outlive the app. */
export interface Widgets {
  showQuotes(content: QuoteWidgetContent): Promise<void>;
  showPlayer(content: PlayerWidgetContent): Promise<void>;
  /** Android pauses in place. Every other button is a link into the app. */
  onPausePressed(listener: () => void): void;
  /** Android only. Resolves with false where the launcher cannot make the offer. */
  offerToAdd?(name: WidgetName): Promise<boolean>;
}

export interface WidgetQuote {
  heading: string;
  text: string;
  source: string;
}

/** What the quote widget says on one day. */
export function widgetQuoteOn(day: string, content: QuoteWidgetContent): WidgetQuote {
  const { text = content.emptyMessage, source = "" } = quoteFor(day, content.quotes) ?? {};
  return { heading: content.heading, text, source };
}

export function emptyQuoteWidget(t: TFunction): QuoteWidgetContent {
  return { heading: t("quote.heading"), emptyMessage: t("widgets.noQuote"), quotes: [] };
}

export function emptyPlayerWidget(t: TFunction): PlayerWidgetContent {
  return {
    status: "empty",
    title: t("widgets.noTalk"),
    subtitle: t("widgets.openApp"),
    scene: "lotus",
    playLabel: t("player.play"),
    pauseLabel: t("player.pause"),
  };
}
