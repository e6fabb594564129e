export * from "./milestones";
export * from "./streak";
export * from "./totals";
