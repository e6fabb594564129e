import type { BookFile, ContentSummary, ReadingText } from "@savana/core";
import { z } from "zod";
import {
  DEFAULT_FONT_SIZE,
  READER_THEME_NAMES,
  type ReaderThemeName,
} from "../../constants/readerLook";
import type { StorageArea } from "../../stores/storage/storageArea";
import type { StoredValue } from "../../stores/storage/storedCollection";
import type { ApiClient } from "../api/apiClient";
import { fetchBook } from "../api/readerApi";
import type { Downloads } from "../downloads/downloads";
import { Bookmark, type BookmarkDependencies } from "./bookmark";

interface Dependencies extends BookmarkDependencies {
  api: ApiClient;
  downloads: Downloads;
  phoneStorage: StorageArea;
}

export class Reading {
  /** These two belong to the phone, since they suit its screen. */
  readonly fontSize: StoredValue<number>;
  /** Null until a page colour is chosen. The page follows the app's theme until then. */
  readonly theme: StoredValue<ReaderThemeName | null>;
  /** Of the text that was opened last. */
  private bookmark?: Bookmark;

  constructor(private readonly deps: Dependencies) {
    const { phoneStorage } = deps;
    this.fontSize = phoneStorage.value("readerFontSize", z.number().positive(), DEFAULT_FONT_SIZE);
    this.theme = phoneStorage.value("readerTheme", z.enum(READER_THEME_NAMES).nullable(), null);
  }

  /** From the download if there is one. */
  async loadBook(item: ContentSummary, signal: AbortSignal): Promise<BookFile> {
    return (await this.deps.downloads.readBook(item)) ?? fetchBook(this.deps.api, item, signal);
  }

  bookmarkIn(itemId: string, text: ReadingText): Bookmark {
    this.bookmark = new Bookmark(this.deps, itemId, text);
    return this.bookmark;
  }

  beforeOwnerChange(): void {
    this.bookmark?.flush();
  }
}
