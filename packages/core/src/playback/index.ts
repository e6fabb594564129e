export * from "./links";
export * from "./listeningTime";
export * from "./resume";
export * from "./speed";
