import { findPosition, type TextPosition, type ReadingText, toLocator } from "@savana/core";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { Lifecycle, Unsubscribe } from "../../device/device";
import type { Records } from "../../stores/records";
import type { Clock } from "../clock";

const SAVE_WITHIN_MS = 1000;
// A reader who stays longer than this after a jump is reading there, not browsing.
const BROWSING_MS = 3 * 60_000;

/** A position that is one tap away: the one that a jump left, or one reached on another phone. */
export interface PositionOffer {
  position: TextPosition;
  reason: "jump" | "otherPhone";
}

interface BookmarkState {
  position: TextPosition;
  /** Counts the moves that were not made by scrolling, which the page has to follow. */
  jumps: number;
  offer: PositionOffer | null;
}

export interface BookmarkDependencies {
  clock: Clock;
  lifecycle: Lifecycle;
  records: Records;
}

/** Keeps the position in one open text. Only moving in it saves anything. */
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
    const position = findPosition(text, this.knownLocator);
    this.store = createStore<BookmarkState>(() => ({ position, jumps: 0, offer: null }));
  }

  /** Follows sync while the text is on screen. The returned function stops that, and saves. */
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

  /** A finished text stays finished while the reader scrolls back through it. */
  scrollTo({ offset, isFinished }: TextPosition): void {
    const wasFinished = this.store.getState().position.isFinished;
    this.setPosition({ offset, isFinished: isFinished || wasFinished });
  }

  /** For a text whose end came into view without any scrolling. */
  finish(): void {
    const { position } = this.store.getState();
    if (!position.isFinished) this.setPosition({ ...position, isFinished: true });
  }

  /** Offers to go back. After several jumps in a row, that still leads to where reading stopped. */
  jumpTo(offset: number): void {
    const { position, offer } = this.store.getState();
    const offerBack = position.offset > 0 ? ({ position, reason: "jump" } as const) : null;
    const isOfferStale = offer?.reason === "jump" && Date.now() - this.jumpedAtMs > BROWSING_MS;
    this.jumpedAtMs = Date.now();
    this.jump({ offset, isFinished: false }, offer && !isOfferStale ? offer : offerBack);
  }

  acceptOffer(): void {
    const { offer } = this.store.getState();
    if (offer) this.jump(offer.position, null);
  }

  dismissOffer(): void {
    this.store.setState({ offer: null });
  }

  private setPosition(position: TextPosition): void {
    this.store.setState({ position });
    this.hasMoved = true;
    this.saveTimer ??= setTimeout(() => this.save(), SAVE_WITHIN_MS);
  }

  private jump(position: TextPosition, offer: PositionOffer | null): void {
    this.setPosition(position);
    this.store.setState(({ jumps }) => ({ offer, jumps: jumps + 1 }));
  }

  /** A synced position moves the page, unless the reader has scrolled it. Then it is offered. */
  private applyStoredPosition(): void {
    const locator = this.deps.records.readingPositions.get(this.itemId)?.locator;
    if (locator === undefined || locator === this.knownLocator) return;
    this.knownLocator = locator;
    const position = findPosition(this.text, locator);
    if (this.hasMoved) this.store.setState({ offer: { position, reason: "otherPhone" } });
    else this.store.setState(({ jumps }) => ({ position, jumps: jumps + 1 }));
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
    const stored = records.readingPositions.get(itemId);
    const locator = toLocator(this.text, this.store.getState().position);
    this.knownLocator = locator;
    if (locator === stored?.locator) return;
    records.readingPositions.save({ itemId, locator, updatedAt: clock.stamp(stored?.updatedAt) });
  }
}
