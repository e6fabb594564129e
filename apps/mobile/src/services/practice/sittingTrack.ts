import { CLOSING_BELL_SEC, type SittingBlock, sittingBlocks, type SittingPlan } from "@savana/core";
import type { AudioEvent, AudioListener, LoadedTrack, Track } from "../../device/audio";
import type { Device } from "../../device/device";

export type SittingDevice = Pick<Device, "audio" | "files" | "lifecycle" | "newId" | "sittingAids">;

const FOLDER = "sittings";

type TrackDetails = Pick<Track, "title" | "artist" | "artwork" | "startSec">;

// A file that cannot be removed now is removed at the next start.
const leaveForLater = (): void => undefined;

/** Removes the file of a sitting that a kill cut off. */
export function clearLeftovers({ files }: SittingDevice): void {
  files
    .list(FOLDER)
    .then((paths) => Promise.all(paths.map((path) => files.remove(path))))
    .catch(leaveForLater);
}

/**
 * A sitting as one audio file with its bells inside. A locked phone may run no JavaScript, but it
 * goes on playing audio, so every bell rings on time.
 */
export class SittingTrack {
  private readonly path: string;
  private readonly preparing: Promise<void>;
  private loaded: LoadedTrack | null = null;
  private isReleased = false;

  constructor(
    private readonly device: SittingDevice,
    private readonly plan: SittingPlan,
    details: TrackDetails,
    private readonly listener: AudioListener,
  ) {
    this.path = `${FOLDER}/${device.newId()}.mp3`;
    this.preparing = this.write()
      .then(() => this.load(details))
      .catch(() => this.report({ type: "failed" }));
  }

  play(): void {
    this.loaded?.play();
  }

  pause(): void {
    this.loaded?.pause();
  }

  /** Stops the sound and removes the file. No event follows. */
  release(): void {
    if (this.isReleased) return;
    this.isReleased = true;
    this.loaded?.stop();
    this.preparing.then(() => this.device.files.remove(this.path)).catch(leaveForLater);
  }

  /** Block by block, because two hours is 29 MB: too much to hold in a cheap phone's memory. */
  private async write(): Promise<void> {
    const bytesOf: Partial<Record<SittingBlock, Uint8Array>> = {};
    for (const block of sittingBlocks(this.plan)) {
      bytesOf[block] ??= await this.device.sittingAids.readBlock(block);
      await this.device.files.append(this.path, bytesOf[block]);
    }
  }

  private load(details: TrackDetails): void {
    if (this.isReleased) return;
    const track = {
      ...details,
      url: this.device.files.urlOf(this.path),
      durationSec: this.plan.minutes * 60 + CLOSING_BELL_SEC,
      speed: 1,
      seekable: false,
    };
    this.loaded = this.device.audio.load(track, (event) => this.report(event));
  }

  private report(event: AudioEvent): void {
    // Stopping a track that is being replaced would give up the audio session under the next one.
    if (event.type === "replaced") this.loaded = null;
    if (!this.isReleased) this.listener(event);
  }
}
