import type { Foundation } from "../foundation";
import type { Downloads } from "../downloads/downloads";

export type Reading = object;

export function createReading(_foundation: Foundation, _downloads: Downloads): Reading {
  return {};
}
