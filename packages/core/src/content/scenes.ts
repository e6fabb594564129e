import type { ContentKind } from "./schemas";

const SCENE_NAMES = ["moon", "lotus", "forest", "bodhi", "lamp", "dawn", "olaBook"] as const;
export type SceneName = (typeof SCENE_NAMES)[number];

/** The scene of an item that has no cover. It comes from the id, so it never changes. */
export function sceneFor(id: string): SceneName {
  return SCENE_NAMES[parseInt(id.slice(-6), 16) % SCENE_NAMES.length] ?? "moon";
}

/** These have a plain sky, which a book's cover continues upward behind its title. */
const BOOK_SCENE_NAMES = ["moon", "lotus", "lamp", "dawn"] as const;
export type BookSceneName = (typeof BOOK_SCENE_NAMES)[number];

export function bookSceneFor(id: string): BookSceneName {
  return BOOK_SCENE_NAMES[parseInt(id.slice(-6), 16) % BOOK_SCENE_NAMES.length] ?? "moon";
}

/** An item, or a series. */
export interface Pictured {
  id: string;
  kind?: ContentKind;
  coverKey: string | null;
  seriesId?: string | null;
  seriesCoverKey?: string | null;
}

/** An item's own cover comes first, then its series' cover or scene. */
export function pictureOf(item: Pictured): { coverKey: string | null; scene: SceneName } {
  return {
    coverKey: item.coverKey ?? item.seriesCoverKey ?? null,
    scene: item.kind === "book" ? bookSceneFor(item.id) : sceneFor(item.seriesId ?? item.id),
  };
}
