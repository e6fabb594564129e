import { findSpot, type ReadingSpot, type ReadingText, toLocator } from "@savana/core";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { Unsubscribe } from "../../device/device";
import type { Lifecycle } from "../../device/device";
import type { Records } from "../../stores/records";
import type { Clock } from "../clock";

const SAVE_WITHIN_MS = 1000;
// Whoever stays longer than this after a jump is reading there, and no longer looking around.
const LOOKING_AROUND_MS = 3 * 60_000;

/** A spot that is one tap away: the one that a jump left, or one reached on another phone. */
export interface SpotOffer {
  spot: ReadingSpot;
  reason: "jump" | "otherPhone";
}

interface BookmarkState {
  spot: ReadingSpot;
  /** Counts the moves that were not made by scrolling, which the page has to follow. */
  jumps: number;
  offer: SpotOffer | null;
}

export interface BookmarkDependencies {
  clock: Clock;
  lifecycle: Lifecycle;
  records: Records;
}

/** Keeps the place in one open text. Only moving in it saves anything. */
export class Bookmark {
  readonly store: StoreApi<BookmarkState>;
  private knownLocator?: string;
  /** Since the text was opened, or the app last came to the front. */
  private hasMoved = false;
  private jumpedAtMs = 0;
  /** Set while there is a move to save. */
  private saveTimer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly deps: BookmarkDependencies,
    private readonly itemId: string,
    readonly text: ReadingText,
  ) {
    this.knownLocator = deps.records.readingPositions.get(itemId)?.locator;
    const spot = findSpot(text, this.knownLocator);
    this.store = createStore<BookmarkState>(() => ({ spot, jumps: 0, offer: null }));
  }

  /** For as long as the text is on screen. */
  open(): Unsubscribe {
    const { lifecycle, records } = this.deps;
    const subscriptions = [
      records.readingPositions.store.subscribe(() => this.applyStoredPosition()),
      lifecycle.onForegroundChange(() => this.flush()),
    ];
    this.applyStoredPosition();
    return () => {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      this.flush();
    };
  }

  scrollTo(spot: ReadingSpot): void {
    this.store.setState({ spot });
    this.hasMoved = true;
    this.saveTimer ??= setTimeout(() => this.save(), SAVE_WITHIN_MS);
  }

  /** After several jumps, the way back still leads to where the reading stopped. */
  jumpTo(offset: number): void {
    const { spot, offer } = this.store.getState();
    const wayBack = spot.offset > 0 ? ({ spot, reason: "jump" } as const) : null;
    const hasReadOn = offer?.reason === "jump" && Date.now() - this.jumpedAtMs > LOOKING_AROUND_MS;
    this.jumpedAtMs = Date.now();
    this.moveTo({ offset, isFinished: false }, offer && !hasReadOn ? offer : wayBack);
  }

  acceptOffer(): void {
    const { offer } = this.store.getState();
    if (offer) this.moveTo(offer.spot, null);
  }

  dismissOffer(): void {
    this.store.setState({ offer: null });
  }

  private moveTo(spot: ReadingSpot, offer: SpotOffer | null): void {
    this.scrollTo(spot);
    this.store.setState(({ jumps }) => ({ offer, jumps: jumps + 1 }));
  }

  /** A sync turns the page only for someone who is not in the middle of reading it. */
  private applyStoredPosition(): void {
    const locator = this.deps.records.readingPositions.get(this.itemId)?.locator;
    if (locator === undefined || locator === this.knownLocator) return;
    this.knownLocator = locator;
    const spot = findSpot(this.text, locator);
    if (this.hasMoved) this.store.setState({ offer: { spot, reason: "otherPhone" } });
    else this.store.setState(({ jumps }) => ({ spot, jumps: jumps + 1 }));
  }

  /** Saves a pending move now, as the reader is leaving. */
  flush(): void {
    if (this.saveTimer !== undefined) this.save();
    this.hasMoved = false;
  }

  private save(): void {
    clearTimeout(this.saveTimer);
    this.saveTimer = undefined;
    const { clock, records } = this.deps;
    const { itemId } = this;
    const held = records.readingPositions.get(itemId);
    const locator = toLocator(this.text, this.store.getState().spot);
    this.knownLocator = locator;
    if (locator === held?.locator) return;
    records.readingPositions.save({ itemId, locator, updatedAt: clock.stamp(held?.updatedAt) });
  }
}
