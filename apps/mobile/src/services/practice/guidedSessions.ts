import type { Clock } from "../clock";
import type { Player } from "../playback/player";
import type { Listening } from "../playback/positionSaver";
import type { MeditationDraft } from "./meditationDraft";

/** Going on after a longer break is a new session. */
const LONGEST_BREAK_MS = 30 * 60_000;

/** Turns the time spent in a guided meditation into one growing record a session. */
export function recordGuidedSessions(draft: MeditationDraft, player: Player, clock: Clock): void {
  let spareSec = 0;

  function continuesDraft({ item, seconds }: Listening): boolean {
    const { session } = draft;
    if (session?.itemId !== item.id) return false;
    return clock.nowMs() - seconds * 1000 - Date.parse(session.endedAt) <= LONGEST_BREAK_MS;
  }

  player.listened.subscribe((listening) => {
    const { item, seconds, endedAtMs } = listening;
    if (item.kind !== "meditation") return;
    const durationSec = item.durationSec ?? 0;
    if (!continuesDraft(listening)) draft.begin(item.id, durationSec, endedAtMs - seconds * 1000);

    const exactSec = (draft.session?.actualSec ?? 0) + spareSec + seconds;
    spareSec = exactSec - Math.round(exactSec);
    draft.note(Math.round(exactSec), endedAtMs);
    draft.save();
  });
  player.ended.subscribe(() => draft.close());
}
