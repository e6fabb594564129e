import { type ContentSummary, isNearEnd, SAVE_INTERVAL_SEC, startPosition } from "@savana/core";
import type { Emitter } from "../../stores/emitter";
import type { ListeningLogs } from "./listeningLogs";
import { ListeningMeter } from "./listeningMeter";
import type { Positions } from "./positions";
import type { HeardSpan, ReturnPoints, Stretch } from "./returnPoints";

/** What was heard since the last save. `seconds` is real time, at any speed. */
export interface Listening extends HeardSpan {
  item: ContentSummary;
  seconds: number;
  endedAtMs: number;
}

export interface SaverDependencies {
  logs: ListeningLogs;
  positions: Positions;
  returnPoints: ReturnPoints;
}

/** Saves the loaded talk's position, return point and listening time, every ten seconds. */
export class PositionSaver {
  /** The listener's position. */
  positionSec: number;
  /** Up to three seconds behind it after a load. That step back is never saved. */
  audioSec: number;
  private speed: number;
  private meter: ListeningMeter;
  private stretch: Stretch;
  private unsaved: { fromSec: number; seconds: number };
  private heardAtMs = Date.now();
  private lastSave: { positionSec: number; atMs: number };

  constructor(
    public item: ContentSummary,
    { cuedSec, speed }: { cuedSec: number | undefined; speed: number },
    private readonly deps: SaverDependencies,
    private readonly listened: Emitter<Listening>,
  ) {
    const savedSec = deps.positions.savedSec(item.id);
    const durationSec = item.durationSec ?? 0;
    this.positionSec = cuedSec ?? (isNearEnd(savedSec, durationSec) ? 0 : savedSec);
    this.audioSec = cuedSec ?? startPosition(savedSec, durationSec);
    this.speed = speed;
    this.meter = new ListeningMeter(this.audioSec, speed);
    this.stretch = deps.returnPoints.newStretch(this.positionSec);
    this.unsaved = { fromSec: this.positionSec, seconds: 0 };
    this.lastSave = { positionSec: savedSec, atMs: Date.now() };
  }

  get wasChangedBySync(): boolean {
    return this.deps.positions.savedSec(this.item.id) !== this.lastSave.positionSec;
  }

  advanceTo(audioSec: number): void {
    this.audioSec = audioSec;
    this.positionSec = Math.max(this.positionSec, audioSec);
    this.unsaved.seconds += this.meter.read(audioSec);
    this.heardAtMs = Date.now();
    if (Math.abs(this.heardAtMs - this.lastSave.atMs) >= SAVE_INTERVAL_SEC * 1000) this.save();
  }

  jumpTo(positionSec: number): void {
    this.save();
    this.positionSec = positionSec;
    this.stretch = this.deps.returnPoints.newStretch(positionSec);
    this.rewindTo(positionSec);
    this.noteSave(positionSec);
    this.deps.positions.saveJump(this.item, positionSec);
  }

  /** Moves the audio, and leaves the listener's position where it is. */
  rewindTo(audioSec: number): void {
    this.audioSec = audioSec;
    this.restartMeter();
  }

  /** Call it when playing starts again, or changes speed. */
  restartMeter(speed = this.speed): void {
    this.speed = speed;
    this.meter = new ListeningMeter(this.audioSec, speed);
  }

  /** Writes nothing unless something has been heard since the last save. */
  save(): void {
    const { item, stretch, heardAtMs: endedAtMs } = this;
    const { fromSec, seconds } = this.unsaved;
    if (seconds === 0) return;
    const span = { stretch, fromSec, toSec: Math.floor(this.positionSec) };
    this.noteSave(span.toSec);

    this.deps.returnPoints.noteHeard(item.id, span);
    this.deps.positions.save(item, span.toSec);
    // A guided meditation counts as meditation, never as listening.
    if (item.kind !== "meditation") this.deps.logs.add(item.id, seconds, endedAtMs);
    this.listened.emit({ ...span, item, seconds, endedAtMs });
  }

  private noteSave(positionSec: number): void {
    this.lastSave = { positionSec, atMs: Date.now() };
    this.unsaved = { fromSec: positionSec, seconds: 0 };
  }
}
