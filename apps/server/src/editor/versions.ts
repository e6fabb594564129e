import { conflict, notFound } from "../http/refusal";

/**
 * Refuses, and so rolls the transaction back, if the row that a save replaces is gone or is not the
 * version that the editor loaded.
 */
export function requireUnchanged(
  replaced: { version: number } | undefined,
  loadedVersion: number | undefined,
): void {
  if (!replaced) throw notFound();
  if (loadedVersion !== undefined && loadedVersion !== replaced.version) {
    throw conflict("changed", "Another editor has saved this since it was loaded.");
  }
}
