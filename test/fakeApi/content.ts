import {
  type ContentItem,
  contentQuerySchema,
  type ContentSummary,
  contentSummarySchema,
  idSchema,
  isAudioKind,
  listItems,
  type Series,
} from "@savana/core";
import { toPage } from "./paging";
import { type FakeArea, parse, refuse, route } from "./routing";
import type { FakeState } from "./state";

type SeriesHeading = Omit<Series, "items">;

interface ContentHelpers {
  /** A published hour-long talk, unless `fields` say otherwise. An id in use replaces that item. */
  addItem(fields?: Partial<ContentItem>): ContentItem;
  unpublish(id: string): void;
  /** Items join it through their `seriesId` and `seriesPosition`. */
  addSeries(fields?: Partial<SeriesHeading>): SeriesHeading;
}

function buildItem(fields: Partial<ContentItem>, state: FakeState): ContentItem {
  const { id = state.newId(), kind = "talk", speaker = "The Abbot", topics = [] } = fields;
  const hasMedia = kind !== "article";
  return {
    id,
    kind,
    status: "published",
    titleSi: null,
    titleEn: "A talk",
    descriptionSi: null,
    descriptionEn: null,
    bodySi: null,
    bodyEn: null,
    speaker,
    speakerSi: speaker,
    speakerEn: speaker,
    topics,
    topicLabels: topics.map((name) => ({ name, nameSi: name, nameEn: name })),
    spokenLanguage: null,
    durationSec: isAudioKind(kind) ? 3600 : null,
    readingMinutes: null,
    mediaKey: hasMedia ? `${id}.${isAudioKind(kind) ? "mp3" : "json"}` : null,
    mediaBytes: hasMedia ? 1000 : null,
    smallMediaKey: null,
    coverKey: null,
    seriesId: null,
    seriesPosition: null,
    seriesTitleSi: null,
    seriesTitleEn: null,
    seriesCoverKey: null,
    givenOn: null,
    publishedAt: state.now(),
    ...fields,
  };
}

function toSummary(item: ContentItem): ContentSummary {
  return contentSummarySchema.parse(item);
}

function newestFirst(first: ContentItem, second: ContentItem): number {
  const listedAt = (item: ContentItem): number => Date.parse(item.givenOn ?? item.publishedAt);
  return listedAt(second) - listedAt(first) || second.id.localeCompare(first.id);
}

export function contentArea(state: FakeState): FakeArea<ContentHelpers> {
  const headings = new Map<string, SeriesHeading>();

  function published(): ContentItem[] {
    return [...state.items.values()]
      .filter((item) => item.status === "published")
      .sort(newestFirst);
  }

  function series(id: string): Series {
    const heading = headings.get(id);
    const items = published()
      .filter((item) => item.seriesId === id)
      .sort((first, second) => (first.seriesPosition ?? 0) - (second.seriesPosition ?? 0));
    if (!heading || items.length === 0) refuse(404, "not_found");
    return { ...heading, items: items.map(toSummary) };
  }

  return {
    routes: [
      route("GET /content", "anyone", (call) => {
        const query = parse(contentQuerySchema, call.query);
        return toPage(listItems(published(), query).map(toSummary), query);
      }),
      route("GET /content/:id", "anyone", ({ id }) => {
        const item = state.items.get(parse(idSchema, id));
        return item?.status === "published" ? item : refuse(404, "not_found");
      }),
      route("GET /series/:id", "anyone", ({ id }) => series(parse(idSchema, id))),
    ],
    helpers: {
      addItem(fields = {}) {
        const item = buildItem(fields, state);
        state.items.set(item.id, item);
        return item;
      },
      unpublish(id) {
        const item = state.items.get(id);
        if (!item) throw new Error(`There is no item ${id}`);
        state.items.set(id, { ...item, status: "unpublished" });
      },
      addSeries(fields = {}) {
        const blanks = { titleSi: null, descriptionSi: null, descriptionEn: null, coverKey: null };
        const heading = { id: state.newId(), titleEn: "A series", ...blanks, ...fields };
        headings.set(heading.id, heading);
        return heading;
      },
    },
  };
}
