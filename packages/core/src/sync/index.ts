export * from "./deletedAccounts";
export { textHash, textsSeenIn } from "./noteConflicts";
export * from "./pull";
export * from "./push";
export * from "./records";
export * from "./recordTypes";
