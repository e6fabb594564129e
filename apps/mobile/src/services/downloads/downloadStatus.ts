/** Why a download has stopped and will not go on by itself. */
export const FAILURES = ["noSpace", "failed", "withdrawn"] as const;
export type Failure = (typeof FAILURES)[number];

/** Several items together have the first of these that any of them has. */
const STATUSES = [
  "none",
  "downloading",
  "retrying",
  "queued",
  "waitingForWifi",
  "waitingForConnection",
  ...FAILURES,
  "done",
] as const;
export type DownloadStatus = (typeof STATUSES)[number];

export interface DownloadProgress {
  status: DownloadStatus;
  bytes: number;
  receivedBytes: number;
}

export function combineProgress(parts: DownloadProgress[]): DownloadProgress {
  return {
    status: STATUSES.find((status) => parts.some((part) => part.status === status)) ?? "none",
    bytes: parts.reduce((sum, part) => sum + part.bytes, 0),
    receivedBytes: parts.reduce((sum, part) => sum + part.receivedBytes, 0),
  };
}

export function percentOf({ bytes, receivedBytes }: DownloadProgress): number {
  return bytes > 0 ? Math.floor((100 * receivedBytes) / bytes) : 0;
}
