import {
  type MeditationSession,
  type Progress,
  type SittingPlan,
  sittingPlanSchema,
} from "@savana/core";
import { whenOpened } from "../../device/device";
import type { ReadableStore } from "../../stores/slice";
import type { StorageArea } from "../../stores/storage/storageArea";
import type { StoredValue } from "../../stores/storage/storedCollection";
import type { Player } from "../playback/player";
import { Awards } from "./awards";
import { recordGuidedSessions } from "./guidedSessions";
import { MeditationDraft } from "./meditationDraft";
import { createProgressStore } from "./progress";
import { FIRST_PLAN, Sitting, type SittingDependencies } from "./sitting";
import { clearLeftovers } from "./sittingTrack";

interface Dependencies extends SittingDependencies {
  phoneStorage: StorageArea;
  player: Player;
}

export class Practice {
  /** The timer as it was last set. */
  readonly plan: StoredValue<SittingPlan>;
  readonly sitting: Sitting;
  readonly progress: ReadableStore<Progress>;
  readonly awards: Awards;
  private readonly guidedDraft: MeditationDraft;
  private movingSitting: MeditationSession | null = null;

  constructor(deps: Dependencies) {
    const { clock, device, ownerStorage, phoneStorage, player, records } = deps;
    this.plan = phoneStorage.value("sittingPlan", sittingPlanSchema, FIRST_PLAN);
    this.progress = createProgressStore(records);
    this.awards = new Awards(records, this.progress, ownerStorage, clock);
    this.sitting = new Sitting(deps, player);
    this.guidedDraft = new MeditationDraft(deps, "guidedSession", 1);
    recordGuidedSessions(this.guidedDraft, player, clock);
    clearLeftovers(device);
    // After a kill someone may still be sitting, so the notice stays until they open the app.
    whenOpened(device.lifecycle, () => {
      if (!this.sitting.isUnderWay) device.sittingAids.cancelEndNotice();
    });
  }

  /** If the sign-in ends during a sitting, it goes on as the guest's, and merges at the next sign-in. */
  beforeOwnerChange(): void {
    this.movingSitting = this.sitting.isUnderWay ? this.sitting.draft.take() : null;
    this.sitting.draft.close();
    this.guidedDraft.close();
  }

  afterOwnerChange(): void {
    this.awards.awardDue();
    if (this.movingSitting) this.sitting.draft.replace(this.movingSitting);
    else this.sitting.draft.save();
    this.guidedDraft.save();
  }
}
