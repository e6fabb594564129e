const SCENE_NAMES = ["moon", "lotus", "forest", "bodhi", "lamp", "dawn", "olaBook"] as const;
export type SceneName = (typeof SCENE_NAMES)[number];

/** The scene of an item that has no cover. It comes from the id, so it never changes. */
export function sceneFor(id: string): SceneName {
  return SCENE_NAMES[parseInt(id.slice(-6), 16) % SCENE_NAMES.length] ?? "moon";
}

/** An item, or a series. */
export interface Pictured {
  id: string;
  coverKey: string | null;
  seriesId?: string | null;
  seriesCoverKey?: string | null;
}

/** An item's own cover comes first, then its series' cover or scene. */
export function pictureOf(item: Pictured): { coverKey: string | null; scene: SceneName } {
  return {
    coverKey: item.coverKey ?? item.seriesCoverKey ?? null,
    scene: sceneFor(item.seriesId ?? item.id),
  };
}
