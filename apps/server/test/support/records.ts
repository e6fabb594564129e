import { randomUUID } from "node:crypto";
import type {
  Favourite,
  ListeningLog,
  MeditationSession,
  Note,
  PlaybackState,
  ReadingPosition,
  ReturnPoint,
  SadhuMark,
} from "@savana/core";

const DAY = "2025-03-03";

/** A moment in the past, `minutes` after the one that records have by default. */
export function at(minutes: number): string {
  return new Date(Date.parse(DAY) + minutes * 60_000).toISOString();
}

/** The date `days` after the one that records have by default. */
export function dayAt(days: number): string {
  return at(days * 24 * 60).slice(0, DAY.length);
}

export function aNote(itemId: string, fields: Partial<Note> = {}): Note {
  const stamps = { createdAt: at(0), updatedAt: at(0), deletedAt: null };
  return { id: randomUUID(), itemId, positionSec: 310, text: "impermanence", ...stamps, ...fields };
}

export function aLog(itemId: string, fields: Partial<ListeningLog> = {}): ListeningLog {
  return { id: randomUUID(), itemId, seconds: 200, day: DAY, ...fields };
}

export function aSitting(fields: Partial<MeditationSession> = {}): MeditationSession {
  const length = { plannedSec: 300, actualSec: 300 };
  return { id: randomUUID(), itemId: null, ...length, endedAt: at(0), day: DAY, ...fields };
}

export function aPosition(itemId: string, fields: Partial<PlaybackState> = {}): PlaybackState {
  return { itemId, positionSec: 600, completed: false, updatedAt: at(0), ...fields };
}

export function aReadingPlace(
  itemId: string,
  fields: Partial<ReadingPosition> = {},
): ReadingPosition {
  return { itemId, locator: "chapter 2", updatedAt: at(0), ...fields };
}

export function aReturnPoint(itemId: string, fields: Partial<ReturnPoint> = {}): ReturnPoint {
  const state = { reason: "listening" as const, cleared: false, updatedAt: at(0) };
  return { id: randomUUID(), itemId, positionSec: 600, ...state, ...fields };
}

export function aFavourite(itemId: string, fields: Partial<Favourite> = {}): Favourite {
  return { itemId, isFavourite: true, updatedAt: at(0), ...fields };
}

export function aSadhuMark(itemId: string, fields: Partial<SadhuMark> = {}): SadhuMark {
  return { itemId, positionSec: 95, isMarked: true, updatedAt: at(0), ...fields };
}
