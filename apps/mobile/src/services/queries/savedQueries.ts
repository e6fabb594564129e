import {
  hashKey,
  partialMatchKey,
  type Query,
  type QueryClient,
  type QueryKey,
} from "@tanstack/react-query";
import { z } from "zod";
import { parseJson } from "../../stores/storage/cachedStorage";
import type { StorageArea } from "../../stores/storage/storageArea";
import type { StoredCollection } from "../../stores/storage/storedCollection";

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
  return schema.safeParse(parseJson(json)).data;
}

/** Only the library is the same for everyone. */
function isPersonal(queryKey: QueryKey): boolean {
  return queryKey[0] !== "content";
}

function isSameForEveryone({ hash }: SavedQuery): boolean {
  const queryKey = readBack(hash, z.array(z.unknown()));
  return queryKey !== undefined && !isPersonal(queryKey);
}

/** `reset` would go back to the query's initial data, which is the last owner's saved reply. */
function clear(query: Query): void {
  void query.cancel({ silent: true });
  query.setState({ ...query.resetState, data: undefined, dataUpdatedAt: 0, status: "pending" });
}

interface SavedQueryOptions<Data> {
  queryKey: QueryKey;
  meta: { isSaved: true };
  initialData: () => Data | undefined;
  initialDataUpdatedAt: number;
}

/**
 * Keeps the latest replies on the phone, so that screens draw without waiting for the network.
 * TanStack's persister has no limit of size, and rewrites the whole cache as one value each time.
 */
export class SavedQueries {
  private readonly saved: StoredCollection<SavedQuery>;

  constructor(
    private readonly queryClient: QueryClient,
    ownerStorage: StorageArea,
  ) {
    this.saved = ownerStorage.collection("queries", savedQuerySchema, {
      merge: (accounts, guests) => (isSameForEveryone(guests) ? guests : accounts),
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

  /** The saved replies of the queries whose keys begin with `prefix`. */
  savedUnder<Data>(prefix: QueryKey, schema: z.ZodType<Data>): Data[] {
    return this.saved
      .all()
      .filter(({ hash }) => partialMatchKey(readBack(hash, z.array(z.unknown())) ?? [], prefix))
      .flatMap(({ json }) => readBack(json, schema) ?? []);
  }

  forget(queryKey: QueryKey): void {
    this.saved.remove([hashKey(queryKey)]);
  }

  /** Drops the last owner's replies from memory, and fetches again those that are on screen. */
  afterOwnerChange(): void {
    const predicate = (query: Query): boolean => isPersonal(query.queryKey);
    const cache = this.queryClient.getQueryCache();
    for (const query of cache.findAll({ predicate })) {
      if (query.getObserversCount() === 0) cache.remove(query);
      else clear(query);
    }
    void this.queryClient.refetchQueries({ predicate, type: "active" });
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
