import { type SittingPlan, sittingPlanSchema } from "@savana/core";
import type { StoredValue } from "../../stores/storage/storedValue";
import type { Foundation } from "../foundation";
import type { Playback } from "../playback/playback";
import { Awards } from "./awards";
import { recordGuidedSessions } from "./guidedSessions";
import { Progress } from "./progress";
import { FIRST_PLAN, Sitting } from "./sitting";
import { clearLeftovers } from "./sittingTrack";

export interface Practice {
  /** The timer as it was last set. */
  plan: StoredValue<SittingPlan>;
  sitting: Sitting;
  progress: Progress;
  awards: Awards;
}

export function createPractice(foundation: Foundation, { player }: Playback): Practice {
  const plan = foundation.phoneStorage.value("sittingPlan", sittingPlanSchema, FIRST_PLAN);
  const progress = new Progress(foundation.records);
  const awards = new Awards(foundation, progress);
  const sitting = new Sitting(foundation, player);
  recordGuidedSessions(foundation, player);
  clearLeftovers(foundation.device);
  return { plan, sitting, progress, awards };
}
