import { type EditorItem, MAX_RECORDING_BYTES } from "@savana/core";
import { create } from "zustand";
import { changeItem } from "../services/api/itemsApi";
import { isDiskFull, sendRecording, type UploadTarget } from "../services/api/uploadApi";
import { isRecording, UnreadableFile } from "../services/files/recordings";
import { queryClient } from "../services/queryClient";

export interface QueuedUpload {
  id: number;
  file: File;
  target: UploadTarget;
  state:
    | "waiting"
    | "sending"
    | "interrupted"
    | "sent"
    | "known"
    | "stopped"
    | "diskFull"
    | "tooLarge"
    | "unreadable"
    | "notAudio";
  sentBytes: number;
  /** In the state "known": the item that this file became when it was added before. */
  knownItem?: Pick<EditorItem, "id" | "kind">;
  cancellation: AbortController;
}

export const useUploads = create<{ uploads: QueuedUpload[] }>(() => ({ uploads: [] }));

let lastId = 0;

function isSending({ state }: QueuedUpload): boolean {
  return state === "sending" || state === "interrupted";
}

export function isUnderWay(upload: QueuedUpload): boolean {
  return upload.state === "waiting" || isSending(upload);
}

export function canRetry({ state }: QueuedUpload): boolean {
  return state === "stopped" || state === "diskFull";
}

/** The file is in the library already, under another kind than it was dropped on this time. */
export function isUnderOtherKind({ knownItem, target }: QueuedUpload): boolean {
  return knownItem !== undefined && target.kind !== undefined && knownItem.kind !== target.kind;
}

export function useUploadsLeft(): number {
  return useUploads(({ uploads }) => uploads.filter(isUnderWay).length);
}

function setUploads(change: (uploads: QueuedUpload[]) => QueuedUpload[]): void {
  useUploads.setState(({ uploads }) => ({ uploads: change(uploads) }));
}

function update(id: number, fields: Partial<QueuedUpload>): void {
  setUploads((all) => all.map((upload) => (upload.id === id ? { ...upload, ...fields } : upload)));
}

/** One at a time: on a slow link, the first talks can then be worked on while the rest arrive. */
async function sendNext(): Promise<void> {
  const { uploads } = useUploads.getState();
  const next = uploads.find(({ state }) => state === "waiting");
  if (!next || uploads.some(isSending)) return;

  update(next.id, { state: "sending" });
  try {
    const item = await sendRecording(next.file, next.target, {
      signal: next.cancellation.signal,
      onProgress: (sentBytes) => update(next.id, { state: "sending", sentBytes }),
      onInterrupted: () => update(next.id, { state: "interrupted" }),
    });
    await queryClient.invalidateQueries({ queryKey: ["items"] });
    update(next.id, item.wasAddedBefore ? { state: "known", knownItem: item } : { state: "sent" });
  } catch (error) {
    update(next.id, { state: isDiskFull(error) ? "diskFull" : "stopped" });
  }
  await sendNext();
}

function firstStateOf(file: File): QueuedUpload["state"] {
  if (!isRecording(file)) return "notAudio";
  if (file instanceof UnreadableFile) return "unreadable";
  return file.size > MAX_RECORDING_BYTES ? "tooLarge" : "waiting";
}

export function addUploads(files: File[], target: UploadTarget): void {
  const added = files.map((file) => ({
    id: (lastId += 1),
    file,
    target,
    state: firstStateOf(file),
    sentBytes: 0,
    cancellation: new AbortController(),
  }));
  setUploads((uploads) => [...uploads, ...added]);
  void sendNext();
}

export function resumeUploads(): void {
  for (const { id } of useUploads.getState().uploads.filter(canRetry)) {
    update(id, { state: "waiting" });
  }
  void sendNext();
}

export async function moveToDroppedKind(uploads: QueuedUpload[]): Promise<void> {
  for (const { id, knownItem, target } of uploads) {
    if (knownItem) update(id, { knownItem: await changeItem(knownItem.id, { kind: target.kind }) });
  }
}

export function removeUploads(isRemoved: (upload: QueuedUpload) => boolean): void {
  for (const upload of useUploads.getState().uploads.filter(isRemoved)) upload.cancellation.abort();
  setUploads((uploads) => uploads.filter((upload) => !isRemoved(upload)));
}

export function warnBeforeLeavingUploads(): void {
  window.addEventListener("beforeunload", (event) => {
    if (useUploads.getState().uploads.some(isUnderWay)) event.preventDefault();
  });
}
