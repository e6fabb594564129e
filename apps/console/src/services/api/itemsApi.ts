import {
  type BulkChange,
  type BulkResult,
  type ContentKind,
  type EditorItem,
  type EditorQuery,
  type EditorSummary,
  type ItemChange,
  MOST_COVER_BYTES,
  MOST_ITEMS_AT_ONCE,
  type Page,
} from "@savana/core";
import { Problem, statusOf } from "./apiError";
import { api, PATIENTLY } from "./client";

export type ChangeForMany = Omit<BulkChange, "items">;

export async function listItems(params: EditorQuery): Promise<Page<EditorSummary>> {
  return (await api.get("/content", { params })).data;
}

export async function loadItem(id: string): Promise<EditorItem> {
  return (await api.get(`/content/${encodeURIComponent(id)}`, PATIENTLY)).data;
}

export async function createDraft(kind: ContentKind): Promise<EditorItem> {
  return (await api.post("/content", { kind })).data;
}

export async function changeItem(id: string, change: ItemChange): Promise<EditorItem> {
  return (await api.patch(`/content/${id}`, change, PATIENTLY)).data;
}

export async function changeItems(
  chosen: EditorSummary[],
  change: ChangeForMany,
): Promise<BulkResult> {
  const skipped: BulkResult["skipped"] = [];
  for (let start = 0; start < chosen.length; start += MOST_ITEMS_AT_ONCE) {
    const batch = chosen.slice(start, start + MOST_ITEMS_AT_ONCE);
    const items = batch.map(({ id, version }) => ({ id, version }));
    const { data } = await api.patch<BulkResult>("/content", { ...change, items });
    skipped.push(...data.skipped);
  }
  return { skipped };
}

export async function deleteDraft(id: string): Promise<void> {
  await api.delete(`/content/${id}`);
}

export async function retryConversion(id: string): Promise<void> {
  await api.post(`/content/${id}/retry`, {});
}

export async function setCover(id: string, picture: File): Promise<void> {
  if (picture.size > MOST_COVER_BYTES || !picture.type.startsWith("image/")) {
    throw new Problem("bad_cover");
  }
  try {
    const headers = { "Content-Type": picture.type };
    await api.put(`/content/${id}/cover`, picture, { ...PATIENTLY, headers });
  } catch (error) {
    throw statusOf(error) === 422 ? new Problem("bad_cover") : error;
  }
}

export async function removeCover(id: string): Promise<void> {
  await api.delete(`/content/${id}/cover`);
}
