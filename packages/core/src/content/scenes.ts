const SCENE_NAMES = ["moon", "lotus", "forest", "bodhi", "lamp", "dawn", "olaBook"] as const;
export type SceneName = (typeof SCENE_NAMES)[number];

/** The scene of an item that has no cover. It comes from the id, so it never changes. */
export function sceneFor(id: string): SceneName {
  return SCENE_NAMES[parseInt(id.slice(-6), 16) % SCENE_NAMES.length] ?? "moon";
}
