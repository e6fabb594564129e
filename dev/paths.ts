import path from "node:path";

export const ROOT = path.resolve(import.meta.dirname, "..");

/** Everything that development writes: media, builds, screenshots. Git ignores it. */
export const LOCAL_DIRECTORY = path.join(ROOT, ".local");
