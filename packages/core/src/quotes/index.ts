export * from "./dailyQuote";
export * from "./schemas";
