import path from "node:path";

// This file runs from src/ in tests and from dist/ once built. Both are one level down.
const PACKAGE_DIRECTORY = path.resolve(import.meta.dirname, "..");

export const MIGRATIONS_DIRECTORY = path.join(PACKAGE_DIRECTORY, "migrations");
export const CONSOLE_DIRECTORY = path.join(PACKAGE_DIRECTORY, "../console/dist");
