import { type BookFile, bookFileSchema, type ContentSummary } from "@savana/core";
import { isAxiosError } from "axios";
import type { ApiClient } from "./apiClient";
import { toApiError, unreachable } from "./apiError";

// On Android the timeout covers the whole reply, so it grows with the book. Text travels at about
// a quarter of its size, which leaves room for a link as slow as 8 kbit/s.
const LEAST_TIMEOUT_MS = 30_000;
const BYTES_PER_MS = 4;

/**
 * This goes round `ApiClient.request`. The phone's HTTP cache may answer with a reply from weeks
 * ago, which must neither set the clock nor pass for a sign that the server is there.
 */
export async function fetchBook(
  api: ApiClient,
  { mediaKey, mediaBytes }: ContentSummary,
  signal: AbortSignal,
): Promise<BookFile> {
  try {
    const { data } = await api.http.get<unknown>(`/media/${mediaKey}`, {
      signal,
      timeout: LEAST_TIMEOUT_MS + Math.round((mediaBytes ?? 0) / BYTES_PER_MS),
      transitional: { clarifyTimeoutError: true },
    });
    return bookFileSchema.parse(data);
  } catch (thrown) {
    throw isAxiosError(thrown) ? toApiError(thrown) : unreachable();
  }
}
