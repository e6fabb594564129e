export * from "./blocks";
export * from "./links";
export * from "./place";
export * from "./readingText";
