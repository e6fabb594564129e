import { z } from "zod";
import type { Device } from "../../device/device";
import type { Owner } from "../../stores/owner";
import type { StoredCollection } from "../../stores/storage/storedCollection";
import type { Clock } from "../clock";

export const draftSchema = z.object({
  /** The id that the post or comment will have, so that sending it again never makes a second. */
  id: z.string(),
  /** Whether it changes something that is on the server already. */
  isEdit: z.boolean(),
  body: z.string(),
  savedAt: z.string(),
});
type BareDraft = z.infer<typeof draftSchema>;

export interface DraftDependencies {
  clock: Clock;
  device: Pick<Device, "newId">;
  owner: Owner;
}

/** Unsent words. Each draft is kept under its own id, so beginning one never overwrites another. */
export class Drafts<Draft extends BareDraft> {
  readonly kept: StoredCollection<Draft>;

  constructor(
    name: string,
    schema: z.ZodType<Draft>,
    private readonly deps: DraftDependencies,
  ) {
    this.kept = deps.owner.storage.collection(name, schema);
  }

  /** Nothing is kept until it is saved. */
  blank(): BareDraft {
    const { clock, device } = this.deps;
    return { id: device.newId(), isEdit: false, body: "", savedAt: clock.stamp() };
  }

  newestFirst(): Draft[] {
    return this.kept.all().sort((first, second) => second.savedAt.localeCompare(first.savedAt));
  }

  save(draft: Draft): void {
    const savedAt = this.deps.clock.stamp(this.newestFirst()[0]?.savedAt);
    this.kept.put(draft.id, { ...draft, savedAt });
  }

  discard(draftId: string): void {
    this.kept.remove([draftId]);
  }
}
