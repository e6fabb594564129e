import { type ContentSummary, parseLocator, type ReadingPosition } from "@savana/core";
import { useQueries } from "@tanstack/react-query";
import { useAvailableItems } from "../downloads/useDownloads";
import { contentItemQuery } from "../library/useContentItem";
import { useServices } from "../useServices";
import { useRecords } from "../useStored";

const MAX_SHOWN = 3;
// Some may have been unpublished, or be out of reach offline.
const MAX_LOOKED_UP = 6;
const STALE_AFTER_MS = 6 * 60 * 60_000;

function isUnfinished({ locator }: ReadingPosition): boolean {
  const position = parseLocator(locator);
  return position !== null && position.offset > 0 && !position.isFinished;
}

/** The books and articles begun on any phone and not finished, the one read last first. */
export function useUnfinishedTexts(): ContentSummary[] {
  const services = useServices();
  const itemIds = useRecords(services.records.readingPositions)
    .filter(isUnfinished)
    .sort((first, second) => (first.updatedAt < second.updatedAt ? 1 : -1))
    .map((position) => position.itemId);
  const lookUps = useQueries({
    queries: itemIds.slice(0, MAX_LOOKED_UP).map((itemId) => ({
      ...contentItemQuery(services, itemId),
      staleTime: STALE_AFTER_MS,
    })),
  });
  const items = itemIds.flatMap(
    (itemId, index) => services.downloads.downloadedItem(itemId) ?? lookUps[index]?.data ?? [],
  );
  return useAvailableItems(items).slice(0, MAX_SHOWN);
}
