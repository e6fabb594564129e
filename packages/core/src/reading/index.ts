export * from "./blocks";
export * from "./links";
export * from "./listNumbers";
export * from "./locator";
export * from "./readingText";
