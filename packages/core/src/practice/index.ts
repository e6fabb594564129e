export * from "./history";
export * from "./milestones";
export * from "./sitting";
export * from "./streak";
export * from "./totals";
