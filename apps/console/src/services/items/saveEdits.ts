import type { ContentStatus, EditorItem } from "@savana/core";
import { codeOf } from "../api/apiError";
import { changeItem, loadItem } from "../api/itemsApi";
import { clashingFields, type Edits, type FieldName } from "./edits";

export interface Save {
  /** The item as it was when the editor began. */
  base: EditorItem;
  edits: Edits;
  status?: ContentStatus;
}

export interface SaveOutcome {
  /** The item as the server now has it. */
  latest: EditorItem;
  /** If there are any, nothing was saved, and the editor must choose. */
  clashes: FieldName[];
}

/** Saves beside another editor's work where the two changed different fields. */
export async function saveEdits({ base, edits, status }: Save): Promise<SaveOutcome> {
  try {
    const latest = await changeItem(base.id, { ...edits, status, version: base.version });
    return { latest, clashes: [] };
  } catch (error) {
    if (codeOf(error) !== "changed") throw error;
    const latest = await loadItem(base.id);
    const clashes = clashingFields(base, edits, latest);
    return clashes.length > 0 ? { latest, clashes } : saveEdits({ base: latest, edits, status });
  }
}
