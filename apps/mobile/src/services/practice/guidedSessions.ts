import { localDay } from "@savana/core";
import type { Player } from "../playback/player";
import { isSounding } from "../playback/playerState";
import type { Listening } from "../playback/positionSaver";
import type { DraftDependencies, MeditationDraft } from "./meditationDraft";

/** Going on after a longer break is a new session. */
const LONGEST_BREAK_MS = 30 * 60_000;

/** Turns the time spent in a guided meditation into one growing record a session. */
export function recordGuidedSessions(
  { clock, records }: DraftDependencies,
  draft: MeditationDraft,
  player: Player,
): void {
  let spareSec = 0;

  function continuesDraft({ item, seconds, endedAtMs }: Listening): boolean {
    const { session } = draft;
    if (session?.itemId !== item.id) return false;
    const breakMs = clock.nowMs() - seconds * 1000 - Date.parse(session.endedAt);
    const saved = records.meditationSessions.get(session.id);
    return breakMs <= LONGEST_BREAK_MS && (!saved || saved.day === localDay(endedAtMs));
  }

  player.listened.subscribe((listening) => {
    const { item, seconds, endedAtMs } = listening;
    if (item.kind !== "meditation") return;
    const durationSec = item.durationSec ?? 0;
    if (!continuesDraft(listening)) draft.begin(item.id, durationSec);

    const exactSec = (draft.session?.actualSec ?? 0) + spareSec + seconds;
    spareSec = exactSec - Math.round(exactSec);
    draft.note(Math.round(exactSec), endedAtMs);

    const willEndToday = localDay(endedAtMs + durationSec * 1000) === localDay(endedAtMs);
    if (willEndToday || !isSounding(player.store.getState().status)) draft.save();
  });

  player.store.subscribe(({ item, status }) => {
    if (item?.id !== draft.session?.itemId || !isSounding(status)) draft.save();
  });
  player.ended.subscribe(() => draft.close());
}
