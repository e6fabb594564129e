export * from "./pull";
export * from "./push";
export * from "./records";
export * from "./recordTypes";
