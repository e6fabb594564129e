// The Sinhala strings are model-written, and need a native speaker's review.
export * from "./about";
export * from "./account";
export * from "./background";
export * from "./common";
export * from "./community";
export * from "./daily";
export * from "./downloads";
export * from "./history";
export * from "./home";
export * from "./library";
export * from "./moderation";
export * from "./notes";
export * from "./player";
export * from "./practice";
export * from "./reader";
export * from "./sadhu";
