import { type ContentSummary, SAVE_INTERVAL_SEC } from "@savana/core";
import type { Signal } from "../../stores/signal";
import { ListeningMeter } from "./listeningMeter";
import type { Places, StartingPoint } from "./places";

/** Real seconds of listening, reported with each save. */
export interface Listening {
  item: ContentSummary;
  seconds: number;
  endedAtMs: number;
}

/** Keeps the place and the listening time of the talk that is loaded. */
export class Bookkeeper {
  private positionSec: number;
  private floorSec: number;
  private meter: ListeningMeter;
  private unsavedSec = 0;
  private heardAtMs = Date.now();
  private savedAtMs = Date.now();
  private knownSavedSec: number;

  constructor(
    public item: ContentSummary,
    { startSec, placeSec }: StartingPoint,
    private speed: number,
    private readonly places: Places,
    private readonly listened: Signal<Listening>,
  ) {
    this.positionSec = startSec;
    this.floorSec = placeSec;
    this.meter = new ListeningMeter(startSec, speed);
    this.knownSavedSec = places.savedSec(item);
  }

  get placeSec(): number {
    return Math.max(this.positionSec, this.floorSec);
  }

  /** Whether a sync has brought another phone's place since this one last saved. */
  get wasMovedElsewhere(): boolean {
    return this.places.savedSec(this.item) !== this.knownSavedSec;
  }

  advanceTo(positionSec: number): void {
    this.positionSec = positionSec;
    this.unsavedSec += this.meter.read(positionSec);
    this.heardAtMs = Date.now();
    if (Math.abs(this.heardAtMs - this.savedAtMs) >= SAVE_INTERVAL_SEC * 1000) this.save();
  }

  jumpTo(positionSec: number): void {
    this.save();
    this.positionSec = positionSec;
    this.floorSec = positionSec;
    this.beginStretch();
    this.savePlace();
  }

  /** The audio starts again a little early, and the place stays where it is. */
  rewindTo(positionSec: number): void {
    this.floorSec = this.placeSec;
    this.positionSec = positionSec;
    this.beginStretch();
  }

  /** Call it when playing starts again, or changes speed. */
  beginStretch(speed = this.speed): void {
    this.speed = speed;
    this.meter = new ListeningMeter(this.positionSec, speed);
  }

  /** Writes nothing unless something has been heard since the last save. */
  save(): void {
    const seconds = this.unsavedSec;
    if (seconds === 0) return;
    this.unsavedSec = 0;
    this.savePlace();
    this.listened.send({ item: this.item, seconds, endedAtMs: this.heardAtMs });
  }

  private savePlace(): void {
    this.knownSavedSec = Math.floor(this.placeSec);
    this.savedAtMs = Date.now();
    this.places.save(this.item, this.placeSec);
  }
}
