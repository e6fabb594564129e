export * from "./deletedAccounts";
export { textsSeenIn } from "./noteConflicts";
export * from "./pull";
export * from "./push";
export * from "./records";
export * from "./recordTypes";
