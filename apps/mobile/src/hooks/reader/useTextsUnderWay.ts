import { type ContentSummary, parseLocator, type ReadingPosition } from "@savana/core";
import { useQueries } from "@tanstack/react-query";
import { useAvailableItems } from "../downloads/useDownloads";
import { contentItemQuery } from "../library/useContentItem";
import { useServices } from "../useServices";
import { useRecords } from "../useStored";

const MOST_SHOWN = 3;
// Some may have been unpublished, or be out of reach offline.
const MOST_LOOKED_UP = 6;
const TRUSTED_MS = 6 * 60 * 60_000;

function isUnderWay({ locator }: ReadingPosition): boolean {
  const place = parseLocator(locator);
  return place !== null && place.offset > 0 && !place.isFinished;
}

/** The books and articles begun on any phone and not finished, the one read last first. */
export function useTextsUnderWay(): ContentSummary[] {
  const services = useServices();
  const itemIds = useRecords(services.records.readingPositions)
    .filter(isUnderWay)
    .sort((first, second) => (first.updatedAt < second.updatedAt ? 1 : -1))
    .map((position) => position.itemId);
  const lookUps = useQueries({
    queries: itemIds.slice(0, MOST_LOOKED_UP).map((itemId) => ({
      ...contentItemQuery(services, itemId),
      staleTime: TRUSTED_MS,
    })),
  });
  const items = itemIds.flatMap(
    (itemId, index) => services.downloads.downloadedItem(itemId) ?? lookUps[index]?.data ?? [],
  );
  return useAvailableItems(items).slice(0, MOST_SHOWN);
}
