import { hashKey, type Query, type QueryClient, type QueryKey } from "@tanstack/react-query";
import { z } from "zod";
import type { StorageArea } from "../../stores/storage/storageArea";
import type { StoredCollection } from "../../stores/storage/storedCollection";
import { isPersonal } from "./personalQueries";

// In bytes, because a Sinhala letter takes three.
const MOST_BYTES = 350_000;
const MOST_BYTES_EACH = 200_000;

const savedQuerySchema = z.object({
  hash: z.string(),
  json: z.string(),
  bytes: z.int(),
  savedAtMs: z.number(),
});
type SavedQuery = z.infer<typeof savedQuerySchema>;

const pagedSchema = z.object({ pages: z.array(z.unknown()), pageParams: z.array(z.unknown()) });

function withFirstPageOnly(data: unknown): unknown {
  const { data: paged } = pagedSchema.safeParse(data);
  if (!paged) return data;
  return { pages: paged.pages.slice(0, 1), pageParams: paged.pageParams.slice(0, 1) };
}

/** Nothing for what is damaged, or was saved in another shape by an earlier release. */
function readBack<Data>(json: string, schema: z.ZodType<Data>): Data | undefined {
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return undefined;
  }
}

function isSameForEveryone({ hash }: SavedQuery): boolean {
  const queryKey = readBack(hash, z.array(z.unknown()));
  return queryKey !== undefined && !isPersonal(queryKey);
}

interface SavedQueryOptions<Data> {
  queryKey: QueryKey;
  meta: { isSaved: true };
  initialData: () => Data | undefined;
  initialDataUpdatedAt: number;
}

/** Keeps the latest replies on the phone, so that screens draw without waiting for the network. */
export class SavedQueries {
  private readonly saved: StoredCollection<SavedQuery>;

  constructor(queryClient: QueryClient, ownerStorage: StorageArea) {
    this.saved = ownerStorage.collection("queries", savedQuerySchema, {
      merge: (held, guests) => (isSameForEveryone(guests) ? guests : held),
    });
    queryClient.getQueryCache().subscribe((event) => {
      const hasNewData = event.type === "updated" && event.action.type === "success";
      if (hasNewData && event.query.meta?.isSaved) this.save(event.query as Query);
    });
  }

  /** Spread into a query's options. It then starts from its saved reply, and saves each new one. */
  options<Data>(queryKey: QueryKey, schema: z.ZodType<Data>): SavedQueryOptions<Data> {
    return {
      queryKey,
      meta: { isSaved: true },
      initialDataUpdatedAt: 0,
      initialData: () => {
        const saved = this.saved.get(hashKey(queryKey));
        return saved && readBack(saved.json, schema);
      },
    };
  }

  forget(queryKey: QueryKey): void {
    this.saved.remove([hashKey(queryKey)]);
  }

  private save({ queryHash: hash, state }: Query): void {
    const json = JSON.stringify(withFirstPageOnly(state.data));
    const bytes = new TextEncoder().encode(json).length;
    if (bytes > MOST_BYTES_EACH) return this.saved.remove([hash]);
    this.saved.put(hash, { hash, json, bytes, savedAtMs: Date.now() });
    this.dropOldest();
  }

  private dropOldest(): void {
    const newestFirst = this.saved
      .all()
      .sort((first, second) => second.savedAtMs - first.savedAtMs);
    let bytesSoFar = 0;
    for (const { hash, bytes } of newestFirst) {
      bytesSoFar += bytes;
      if (bytesSoFar > MOST_BYTES) this.saved.remove([hash]);
    }
  }
}
