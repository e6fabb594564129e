import type { ContentItem } from "@savana/core";
import type { TestPhone } from "../support/testPhone";

/** A series called "Rains retreat", whose talks are "Part 1", "Part 2" and so on. */
export function addParts(
  phone: TestPhone,
  count: number,
  fields: Partial<ContentItem> = {},
): ContentItem[] {
  const seriesId = phone.server.addSeries({ titleEn: "Rains retreat" }).id;
  return Array.from({ length: count }, (_, index) =>
    phone.server.addItem({
      titleEn: `Part ${index + 1}`,
      seriesId,
      seriesTitleEn: "Rains retreat",
      seriesPosition: index + 1,
      ...fields,
    }),
  );
}

export function playingId(phone: TestPhone): string | undefined {
  return phone.services.playback.player.store.getState().item?.id;
}

export function queuedTitles(phone: TestPhone): (string | null)[] {
  return phone.services.playback.upNext.items().map(({ titleEn }) => titleEn);
}

export function downloadingTitles(phone: TestPhone): (string | null)[] {
  return phone.services.downloads.state.queued.map(({ item }) => item.titleEn);
}
