export * from "./catalogue";
export * from "./items";
export * from "./members";
export * from "./names";
export * from "./oldFonts";
export * from "./publishing";
export * from "./quotes";
export * from "./recordings";
