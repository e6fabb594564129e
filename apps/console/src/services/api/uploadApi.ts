import type { AddedRecording, NewRecording } from "@savana/core";
import { DetailedError, type HttpResponse, Upload } from "tus-js-client";
import { useSession } from "../../stores/session";
import { api, authorization, renewTokens } from "./client";

const CHUNK_BYTES = 8 * 1024 * 1024;
// Half an hour without the link. The count starts again whenever some bytes get through.
const RETRY_DELAYS_MS = [0, 1000, 3000, ...Array<number>(180).fill(10_000)];
const DISK_FULL = 507;

export type UploadTarget = Pick<NewRecording, "itemId" | "kind">;

interface Watcher {
  signal: AbortSignal;
  onProgress: (sentBytes: number) => void;
  onInterrupted: () => void;
}

/**
 * If its HEAD request is refused, tus starts the file again from the first byte. An expired token or
 * a restarting server should only cause a retry, which throwing here does.
 */
async function throwIfTemporary(reply: HttpResponse): Promise<void> {
  const status = reply.getStatus();
  if (status === 401) await renewTokens();
  const isTemporary = status === 401 || (status >= 500 && status !== DISK_FULL);
  if (isTemporary) throw new Error(`The server answered ${status}`);
}

function isWorthRetrying(reply: HttpResponse | null): boolean {
  const isRefused = reply !== null && ![400, 408, 409, 423].includes(reply.getStatus());
  return !isRefused && useSession.getState().tokens !== null;
}

/**
 * Returns the upload's id. The browser remembers each file's upload, so the same file added again
 * goes on where it stopped, and a folder dropped twice makes no second drafts.
 */
function upload(file: File, target: UploadTarget, watcher: Watcher): Promise<string | undefined> {
  const nameWithoutFolders = file.name.split("/").at(-1);
  const fingerprint = [nameWithoutFolders, file.size, file.lastModified, target.itemId].join("/");
  return new Promise((resolve, reject) => {
    const transfer: Upload = new Upload(file, {
      endpoint: "/editor/uploads",
      chunkSize: CHUNK_BYTES,
      retryDelays: RETRY_DELAYS_MS,
      fingerprint: () => Promise.resolve(fingerprint),
      removeFingerprintOnSuccess: target.itemId !== undefined,
      onBeforeRequest: (request) => request.setHeader("Authorization", authorization()),
      onAfterResponse: (_request, reply) => throwIfTemporary(reply),
      onShouldRetry: (error) => {
        watcher.onInterrupted();
        return isWorthRetrying(error.originalResponse);
      },
      onProgress: watcher.onProgress,
      onSuccess: () => resolve(transfer.url?.split("/").at(-1)),
      onError: reject,
    });
    watcher.signal.addEventListener("abort", () => {
      void transfer.abort();
      reject(watcher.signal.reason);
    });
    transfer.findPreviousUploads().then(([previous]) => {
      if (previous) transfer.resumeFromPreviousUpload(previous);
      if (!watcher.signal.aborted) transfer.start();
    }, reject);
  });
}

export async function sendRecording(
  file: File,
  target: UploadTarget,
  watcher: Watcher,
): Promise<AddedRecording> {
  const uploadId = await upload(file, target, watcher);
  return (await api.post("/recordings", { ...target, uploadId, fileName: file.name })).data;
}

export function isDiskFull(error: unknown): boolean {
  return error instanceof DetailedError && error.originalResponse?.getStatus() === DISK_FULL;
}

export async function dismissFailedRecording(itemId: string): Promise<void> {
  await api.delete(`/content/${itemId}/failed-recording`);
}
