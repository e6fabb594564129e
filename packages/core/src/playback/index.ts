export * from "./links";
export * from "./listeningTime";
export * from "./resume";
export * from "./returnPoints";
export * from "./series";
export * from "./speed";
