import type { EditorItem, ItemChange } from "@savana/core";
import { codeOf } from "../api/apiError";
import { changeItem, loadItem } from "../api/itemsApi";
import { conflictingFields, type Edits, type FieldName } from "./edits";

export type Publishing = Pick<ItemChange, "status" | "scheduledFor">;

export interface Save {
  /** The item as it was when the editor began. */
  base: EditorItem;
  edits: Edits;
  publishing?: Publishing;
}

export interface SaveOutcome {
  /** The item as the server now has it. */
  latest: EditorItem;
  /** If there are any, nothing was saved, and the editor must choose. */
  conflicts: FieldName[];
}

/** If another editor saved meanwhile and changed other fields, both sets of changes are kept. */
export async function saveEdits({ base, edits, publishing }: Save): Promise<SaveOutcome> {
  try {
    const latest = await changeItem(base.id, { ...edits, ...publishing, version: base.version });
    return { latest, conflicts: [] };
  } catch (error) {
    if (codeOf(error) !== "changed") throw error;
    const latest = await loadItem(base.id);
    const conflicts = conflictingFields(base, edits, latest);
    return conflicts.length > 0
      ? { latest, conflicts }
      : saveEdits({ base: latest, edits, publishing });
  }
}
