import { inLanguage, type Language, pictureOf, type Quote, quoteSource } from "@savana/core";
import type { TFunction } from "i18next";
import {
  emptyPlayerWidget,
  emptyQuoteWidget,
  type PlayerWidgetContent,
  type QuoteWidgetContent,
} from "../../device/widgets";
import { isSounding, type PlayerState } from "../playback/playerState";

export function quoteWidgetContent(
  quotes: Quote[],
  t: TFunction,
  language: Language,
): QuoteWidgetContent {
  return {
    ...emptyQuoteWidget(t),
    quotes: quotes.map((quote) => ({
      showOn: quote.showOn,
      // A widget has too few lines to keep a verse's own breaks.
      text: inLanguage(quote, "text", language).replace(/\s+/g, " "),
      source: quoteSource(quote, language),
    })),
  };
}

export function playerWidgetContent(
  { item, status }: Pick<PlayerState, "item" | "status">,
  t: TFunction,
  language: Language,
): PlayerWidgetContent {
  if (!item) return emptyPlayerWidget(t);
  return {
    ...emptyPlayerWidget(t),
    status: isSounding(status) ? "playing" : "paused",
    title: inLanguage(item, "title", language),
    subtitle: inLanguage(item, "speaker", language),
    scene: pictureOf(item).scene,
  };
}
