export * from "./merge";
export * from "./pull";
export * from "./push";
export * from "./records";
