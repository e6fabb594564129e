import { inLanguage, type Language, type Quote, quoteFor, sceneFor } from "@savana/core";
import type { TFunction } from "i18next";
import type { PlayerWidgetContent, QuoteWidgetContent } from "../../device/widgets";
import { isSounding, type NowPlaying } from "../playback/player";

export function quoteWidgetContent(
  quotes: Quote[],
  t: TFunction,
  language: Language,
): QuoteWidgetContent {
  return {
    heading: t("quote.heading"),
    emptyMessage: t("widgets.noQuote"),
    quotes: quotes.map((quote) => ({
      showOn: quote.showOn,
      // A widget has too few lines to keep a verse's own breaks.
      text: inLanguage(quote, "text", language).replace(/\s+/g, " "),
      source: quote.source,
    })),
  };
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

export function playerWidgetContent(
  { item, status }: Pick<NowPlaying, "item" | "status">,
  t: TFunction,
  language: Language,
): PlayerWidgetContent {
  const labels = { playLabel: t("player.play"), pauseLabel: t("player.pause") };
  if (!item) {
    const invitation = { title: t("widgets.noTalk"), subtitle: t("widgets.openApp") };
    return { ...labels, ...invitation, status: "empty", scene: "lotus" };
  }
  return {
    ...labels,
    status: isSounding(status) ? "playing" : "paused",
    title: inLanguage(item, "title", language),
    subtitle: inLanguage(item, "speaker", language),
    scene: sceneFor(item.id),
  };
}
