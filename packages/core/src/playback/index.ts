export * from "./links";
export * from "./listeningTime";
export * from "./resume";
export * from "./series";
export * from "./speed";
