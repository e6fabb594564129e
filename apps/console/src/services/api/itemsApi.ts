import {
  type BulkChange,
  type BulkResult,
  type CatalogueChange,
  type CatalogueItem,
  type ContentKind,
  type EditorFilter,
  type EditorItem,
  type EditorPage,
  type EditorQuery,
  type ItemChange,
  MAX_COVER_BYTES,
  type Page,
} from "@savana/core";
import { Problem, statusOf } from "./apiError";
import { api, LONG_TIMEOUT } from "./client";

export type CoverOwner = "content" | "series";
export type ChangeForMany = Omit<BulkChange, "items">;

export async function listItems(params: EditorQuery): Promise<EditorPage> {
  return (await api.get("/content", { params })).data;
}

export async function loadCatalogue(params: EditorFilter): Promise<CatalogueItem[]> {
  return (await api.get<Page<CatalogueItem>>("/catalogue", { ...LONG_TIMEOUT, params })).data.items;
}

export async function importCatalogue(changes: CatalogueChange[]): Promise<void> {
  try {
    await api.patch("/catalogue", { changes }, LONG_TIMEOUT);
  } catch (error) {
    throw statusOf(error) === 409 ? new Problem("catalogue_changed") : error;
  }
}

export async function loadItem(id: string): Promise<EditorItem> {
  return (await api.get(`/content/${encodeURIComponent(id)}`, LONG_TIMEOUT)).data;
}

export async function createDraft(kind: ContentKind): Promise<EditorItem> {
  return (await api.post("/content", { kind })).data;
}

export async function changeItem(id: string, change: ItemChange): Promise<EditorItem> {
  return (await api.patch(`/content/${id}`, change, LONG_TIMEOUT)).data;
}

export async function changeItems(
  chosen: BulkChange["items"],
  change: ChangeForMany,
): Promise<BulkResult> {
  const items = chosen.map(({ id, version }) => ({ id, version }));
  return (await api.patch("/content", { ...change, items }, LONG_TIMEOUT)).data;
}

export async function deleteDraft(id: string): Promise<void> {
  await api.delete(`/content/${id}`);
}

export async function retryConversion(id: string): Promise<void> {
  await api.post(`/content/${id}/retry`, {});
}

export async function setCover(owner: CoverOwner, id: string, picture: File): Promise<void> {
  if (picture.size > MAX_COVER_BYTES || !picture.type.startsWith("image/")) {
    throw new Problem("bad_cover");
  }
  try {
    const headers = { "Content-Type": picture.type };
    await api.put(`/${owner}/${id}/cover`, picture, { ...LONG_TIMEOUT, headers });
  } catch (error) {
    throw statusOf(error) === 422 ? new Problem("bad_cover") : error;
  }
}

export async function removeCover(owner: CoverOwner, id: string): Promise<void> {
  await api.delete(`/${owner}/${id}/cover`);
}
