import type { NewRecording } from "@savana/core";
import { type HttpResponse, Upload } from "tus-js-client";
import { useSession } from "../../stores/session";
import { api, authorization, renewTokens } from "./client";

const CHUNK_BYTES = 8 * 1024 * 1024;
// Half an hour without the link. The count starts again whenever some bytes get through.
const RETRY_DELAYS_MS = [0, 1000, 3000, ...Array<number>(180).fill(10_000)];

export type UploadTarget = Pick<NewRecording, "itemId" | "kind">;

interface Watcher {
  signal: AbortSignal;
  onProgress: (sentBytes: number) => void;
  onInterrupted: () => void;
}

/**
 * When its question "how much has arrived?" is refused, the library starts the file again from
 * nothing. An expired token or a restarting server is no reason to, so those are thrown as faults.
 */
async function throwIfPassing(reply: HttpResponse): Promise<void> {
  const status = reply.getStatus();
  if (status === 401) await renewTokens();
  if (status === 401 || status >= 500) throw new Error(`The server answered ${status}`);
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
  const fingerprint = [file.name, file.size, file.lastModified, target.itemId].join("/");
  return new Promise((resolve, reject) => {
    const transfer: Upload = new Upload(file, {
      endpoint: "/editor/uploads",
      chunkSize: CHUNK_BYTES,
      retryDelays: RETRY_DELAYS_MS,
      fingerprint: () => Promise.resolve(fingerprint),
      removeFingerprintOnSuccess: target.itemId !== undefined,
      onBeforeRequest: (request) => request.setHeader("Authorization", authorization()),
      onAfterResponse: (_request, reply) => throwIfPassing(reply),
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
): Promise<void> {
  const uploadId = await upload(file, target, watcher);
  await api.post("/recordings", { ...target, uploadId, fileName: file.name });
}
