export * from "./crashReports";
export * from "./monastery";
export * from "./privacy";
