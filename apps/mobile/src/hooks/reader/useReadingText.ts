import { type BookFile, type ContentItem, type ReadingText, toReadingText } from "@savana/core";
import { skipToken, useQuery } from "@tanstack/react-query";
import { useEffect, useMemo, useState } from "react";
import { useContentItem } from "../library/useContentItem";
import { useLanguage } from "../useLanguage";
import { useServices } from "../useServices";

interface ReadingTextResult {
  item: ContentItem | undefined;
  text: ReadingText | undefined;
  error: Error | null;
  retry(): void;
}

export function useReadingText(itemId: string): ReadingTextResult {
  const { downloads, reading } = useServices();
  const language = useLanguage();
  const { data: item, error, refetch } = useContentItem(itemId);
  const isBook = item?.kind === "book";
  const book = useQuery<BookFile>({
    queryKey: ["content", "book", item?.mediaKey],
    queryFn: isBook ? ({ signal }) => reading.loadBook(item, signal) : skipToken,
    // A key's bytes never change, so only a failure is worth asking about again.
    staleTime: ({ state }) => (state.data ? "static" : 0),
  });

  // A weak signal may fail to bring a book in one piece, and yet manage its download.
  const { isError: hasBookFailed, refetch: refetchBook } = book;
  useEffect(() => {
    if (!hasBookFailed) return undefined;
    return downloads.itemFinished.subscribe(({ id }) => id === itemId && void refetchBook());
  }, [downloads, hasBookFailed, itemId, refetchBook]);

  // When an editor replaces an open book, the old text stays until the new one has arrived.
  const [bookFile, setBookFile] = useState(book.data);
  if (book.data && book.data !== bookFile) setBookFile(book.data);

  const { bodySi, bodyEn } = (isBook ? bookFile : item) ?? {};
  const text = useMemo(() => {
    if (bodySi === undefined || bodyEn === undefined) return undefined;
    return toReadingText({ bodySi, bodyEn }, language);
  }, [bodyEn, bodySi, language]);

  return {
    item,
    text,
    error: item ? book.error : error,
    retry() {
      void refetch();
      if (isBook) void refetchBook();
    },
  };
}
