export * from "./limits";
export * from "./profile";
export * from "./signIn";
