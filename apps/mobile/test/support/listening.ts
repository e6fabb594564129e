import { type ContentItem, livePointsOf, pointsToOffer } from "@savana/core";
import type { Player } from "../../src/services/playback/player";
import { startPhone, type TestPhone } from "./testPhone";
import { pass } from "./time";

interface Listener {
  phone: TestPhone;
  player: Player;
  /** An hour long. */
  talk: ContentItem;
}

export function savePlace(phone: TestPhone, talk: ContentItem, positionSec: number): void {
  const { clock, records } = phone.services;
  const position = { itemId: talk.id, positionSec, updatedAt: clock.stamp() };
  records.playbackStates.save({ ...position, completed: false });
}

/** A phone on which a talk was left at `positionSec`, and is not loaded. */
export async function stoppedAt(
  positionSec: number,
  fields: Partial<ContentItem> = {},
): Promise<Listener> {
  const phone = await startPhone();
  const talk = phone.server.addItem(fields);
  savePlace(phone, talk, positionSec);
  return { phone, player: phone.services.playback.player, talk };
}

export async function playingAt(
  positionSec: number,
  fields: Partial<ContentItem> = {},
): Promise<Listener> {
  const listener = await stoppedAt(positionSec, fields);
  listener.player.play(listener.talk, positionSec);
  await pass();
  return listener;
}

export function savedSec(phone: TestPhone, talk: ContentItem): number | undefined {
  return phone.services.records.playbackStates.get(talk.id)?.positionSec;
}

export function loggedSec(phone: TestPhone): number {
  return phone.services.records.listeningLogs.all().reduce((sum, log) => sum + log.seconds, 0);
}

/** The positions that the talk's page offers to go back to, the latest first. */
export function offeredSecs({ services }: TestPhone, talk: ContentItem): number[] {
  const points = livePointsOf(services.records.returnPoints.all(), talk.id);
  const positionSec = services.playback.player.positionOf(talk);
  return pointsToOffer(points, positionSec, talk.durationSec ?? 0).map(
    (point) => point.positionSec,
  );
}

/** Really plays the half minute before `positionSec`, and goes on playing. */
export async function listenUpTo(
  phone: TestPhone,
  talk: ContentItem,
  positionSec: number,
): Promise<void> {
  phone.services.playback.player.play(talk, positionSec - 30);
  await pass();
  await pass(30);
}
