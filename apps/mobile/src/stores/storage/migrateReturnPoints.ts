import type { ReturnPoint } from "@savana/core";
import { z } from "zod";
import { type CachedStorage, parseJson, type StoredEntry } from "./cachedStorage";

const positionSchema = z.tuple([z.int(), z.int(), z.boolean(), z.string()], z.unknown());
const offerSchema = z.object({
  points: z.array(z.object({ positionSec: z.int(), reason: z.enum(["jump", "sleep"]) })),
});

export function isFormat1Offer(json: string): boolean {
  return offerSchema.safeParse(parseJson(json)).success;
}

/** Made from the point itself, so that a migration which runs twice doubles nothing. */
function idOf({ itemId, positionSec, updatedAt }: Omit<ReturnPoint, "id">): string {
  const hex = (value: number, digits: number): string => value.toString(16).padStart(digits, "0");
  return `${hex(positionSec, 8)}${itemId.slice(8, 24)}${hex(Date.parse(updatedAt), 12)}`;
}

/** The return points for one saved position of format 1: itself, and its talk's "Back to" offers. */
export function returnPointsFor(storage: CachedStorage, positionKey: string): StoredEntry[] {
  const [owner, name, itemId = ""] = positionKey.split("/");
  if (name !== "places") return [];
  const position = positionSchema.safeParse(parseJson(storage.get(positionKey))).data;
  if (!position) return [];

  const [syncStatus, positionSec, , updatedAt] = position;
  const offerJson = storage.get(`${owner}/returnPoints/${itemId}`);
  const points = offerSchema.safeParse(parseJson(offerJson)).data?.points ?? [];
  // The server has made a point of each position that it holds.
  if (syncStatus !== 0) points.push({ positionSec, reason: "jump" });

  return points.map((point) => {
    const reason = point.reason === "sleep" ? "sleep" : "listening";
    const fields = { ...point, itemId, reason, cleared: false, updatedAt } as const;
    const record = { id: idOf(fields), ...fields };
    return [`${owner}/returnPoints/${record.id}`, JSON.stringify({ record, sync: "queued" })];
  });
}
