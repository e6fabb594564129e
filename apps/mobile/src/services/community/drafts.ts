import { z } from "zod";
import type { Device } from "../../device/device";
import type { Owner } from "../../stores/owner";
import type { StoredCollection } from "../../stores/storage/storedCollection";
import { hasCode } from "../api/apiError";
import type { Clock } from "../clock";

export const draftSchema = z.object({
  /** The id that the post or comment will have, so that sending it again never makes a second. */
  id: z.string(),
  /** Whether it changes something that is on the server already. */
  isEdit: z.boolean(),
  /** In an edit, the `editedAt` of the text that it began from. */
  editedAt: z.string().nullable().default(null),
  body: z.string(),
  savedAt: z.string(),
});
type BareDraft = z.infer<typeof draftSchema>;

export interface DraftDependencies {
  clock: Clock;
  device: Pick<Device, "newId">;
  owner: Owner;
}

/** An earlier try used the draft's id, although its reply was lost. The draft now has `newId`. */
export class EarlierTryError extends Error {
  constructor(
    readonly newId: string,
    /** What that try made. Null if it has since been removed or deleted. */
    readonly earlier: Pick<BareDraft, "id" | "editedAt"> | null,
  ) {
    super("An earlier try arrived.");
  }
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
    return { id: device.newId(), isEdit: false, editedAt: null, body: "", savedAt: clock.stamp() };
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

  /** Awaits the request that creates a draft's post or comment, and checks that it has these words. */
  async confirmCreated<Created extends Pick<BareDraft, "id" | "editedAt">>(
    draft: Draft,
    request: Promise<Created>,
    matchesDraft: (created: Created) => boolean,
  ): Promise<Created> {
    const created = await request.catch((error: unknown) => {
      if (hasCode(error, "already_removed")) return null;
      throw error;
    });
    if (created && matchesDraft(created)) return created;

    const newId = this.deps.device.newId();
    this.save({ ...draft, id: newId });
    this.discard(draft.id);
    throw new EarlierTryError(newId, created);
  }
}
