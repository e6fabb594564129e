import type { SittingBlock } from "@savana/core";

export interface EndNotice {
  title: string;
  body: string;
  afterSec: number;
}

/** What a sitting needs from the phone, besides the audio engine and a file. */
export interface SittingAids {
  readBlock(block: SittingBlock): Promise<Uint8Array<ArrayBuffer>>;
  /** Strikes one bell outside the audio engine. Resolves once it is silent, for any reason. */
  ringBell(): Promise<void>;
  /** Replaces any earlier notice. Without permission it does nothing, and it never asks. */
  scheduleEndNotice(notice: EndNotice): void;
  cancelEndNotice(): void;
}
