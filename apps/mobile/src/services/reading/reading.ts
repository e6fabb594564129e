import type { BookFile, ContentSummary, ReadingText } from "@savana/core";
import { z } from "zod";
import {
  DEFAULT_FONT_SIZE,
  READER_THEME_NAMES,
  type ReaderThemeName,
} from "../../constants/readerLook";
import type { StoredValue } from "../../stores/storage/storedValue";
import { fetchBook } from "../api/readerApi";
import type { Downloads } from "../downloads/downloads";
import type { Foundation } from "../foundation";
import { Bookmark } from "./bookmark";

export interface Reading {
  /** These two belong to the phone, since they suit its screen. */
  fontSize: StoredValue<number>;
  theme: StoredValue<ReaderThemeName>;
  /** From the download if there is one. */
  loadBook(item: ContentSummary, signal: AbortSignal): Promise<BookFile>;
  bookmarkIn(itemId: string, text: ReadingText): Bookmark;
}

export function createReading(foundation: Foundation, downloads: Downloads): Reading {
  const { api, phoneStorage } = foundation;
  return {
    fontSize: phoneStorage.value("readerFontSize", z.number().positive(), DEFAULT_FONT_SIZE),
    theme: phoneStorage.value("readerTheme", z.enum(READER_THEME_NAMES), "sepia"),
    loadBook: async (item, signal) =>
      (await downloads.readBook(item)) ?? fetchBook(api, item, signal),
    bookmarkIn: (itemId, text) => new Bookmark(foundation, itemId, text),
  };
}
