// These go round `ApiClient.request`: one bad piece of a file must not put the whole app offline.
import type { ApiClient } from "./apiClient";

// On Android the timeout covers the whole reply, and not just a silence within it.
const BYTES_REQUEST = { responseType: "arraybuffer", timeout: 60_000 } as const;

/** Fails unless the reply is exactly that part of the file, so no login page is ever saved. */
export async function fetchMediaRange(
  api: ApiClient,
  mediaKey: string,
  { start, length }: { start: number; length: number },
  signal: AbortSignal,
): Promise<Uint8Array> {
  const range = `${start}-${start + length - 1}`;
  const { status, headers, data } = await api.http.get<ArrayBuffer>(`/media/${mediaKey}`, {
    ...BYTES_REQUEST,
    signal,
    headers: { Range: `bytes=${range}` },
    // A phone's HTTP cache goes by the address, and would answer with a whole book read earlier.
    params: { range },
  });
  const isRange = status === 206 && String(headers["content-range"]).startsWith(`bytes ${range}/`);
  if (!isRange || data.byteLength !== length) throw new Error("This is not the range asked for.");
  return new Uint8Array(data);
}

export async function fetchCover(
  api: ApiClient,
  coverKey: string,
  signal: AbortSignal,
): Promise<Uint8Array> {
  const { headers, data } = await api.http.get<ArrayBuffer>(`/media/${coverKey}`, {
    ...BYTES_REQUEST,
    signal,
  });
  if (!String(headers["content-type"]).startsWith("image/")) throw new Error("This is no picture.");
  return new Uint8Array(data);
}
