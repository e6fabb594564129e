import type { ItemFields } from "@savana/core";
import { createStore, del, get, keys, set } from "idb-keyval";
import { useSession } from "./session";

export interface UnsavedWork {
  /** The version that the editor began from, and what the changed fields held in it. */
  version: number;
  before: Partial<ItemFields>;
  changes: Partial<ItemFields>;
}

// IndexedDB, because one book can fill localStorage.
const store = createStore("savana-console", "unsaved-work");

function keyOf(itemId: string): string {
  return `${useSession.getState().profile?.id}/${itemId}`;
}

export function readUnsavedWork(itemId: string): Promise<UnsavedWork | undefined> {
  return get(keyOf(itemId), store);
}

export async function idsWithUnsavedWork(): Promise<string[]> {
  const ownPrefix = keyOf("");
  const ownKeys = (await keys<string>(store)).filter((key) => key.startsWith(ownPrefix));
  return ownKeys.map((key) => key.slice(ownPrefix.length));
}

export function storeUnsavedWork(itemId: string, work: UnsavedWork): Promise<void> {
  const hasChanges = Object.keys(work.changes).length > 0;
  return hasChanges ? set(keyOf(itemId), work, store) : forgetUnsavedWork(itemId);
}

export function forgetUnsavedWork(itemId: string): Promise<void> {
  return del(keyOf(itemId), store);
}
