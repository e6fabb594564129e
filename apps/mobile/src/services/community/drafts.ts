import { z } from "zod";
import type { StoredCollection } from "../../stores/storage/storedCollection";
import type { Foundation } from "../foundation";

export const draftSchema = z.object({
  /** The id that the post or comment will have, so that sending it again never makes a second. */
  id: z.string(),
  /** Whether it changes something that is on the server already. */
  isEdit: z.boolean(),
  body: z.string(),
  savedAt: z.string(),
});
type BareDraft = z.infer<typeof draftSchema>;

/** Unsent words. Each draft is kept under its own id, so beginning one never overwrites another. */
export class Drafts<Draft extends BareDraft> {
  readonly kept: StoredCollection<Draft>;

  constructor(
    name: string,
    schema: z.ZodType<Draft>,
    private readonly foundation: Foundation,
  ) {
    this.kept = foundation.ownerStorage.collection(name, schema);
  }

  /** Nothing is kept until it is saved. */
  blank(): BareDraft {
    const { clock, device } = this.foundation;
    return { id: device.newId(), isEdit: false, body: "", savedAt: clock.stamp() };
  }

  newestFirst(): Draft[] {
    return this.kept.all().sort((first, second) => second.savedAt.localeCompare(first.savedAt));
  }

  save(draft: Draft): void {
    const savedAt = this.foundation.clock.stamp(this.newestFirst()[0]?.savedAt);
    this.kept.put(draft.id, { ...draft, savedAt });
  }

  discard(draftId: string): void {
    this.kept.remove([draftId]);
  }
}
