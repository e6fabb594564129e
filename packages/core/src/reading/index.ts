export * from "./blocks";
export * from "./links";
export * from "./listNumbers";
export * from "./place";
export * from "./readingText";
