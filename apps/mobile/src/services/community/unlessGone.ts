import { hasStatus } from "../api/apiError";

/** For a deletion's `catch`: an earlier try may have done the work, and its reply been lost. */
export function unlessGone(error: unknown): void {
  if (!hasStatus(error, 404)) throw error;
}
