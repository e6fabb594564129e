import { zodResolver } from "@hookform/resolvers/zod";
import { type EditorItem, type ItemFields, itemFieldsSchema } from "@savana/core";
import { useMutation, type UseMutationResult, useQueryClient } from "@tanstack/react-query";
import { useEffect, useMemo, useState } from "react";
import { useForm, type UseFormReturn, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import {
  type Edits,
  editsBetween,
  type FieldName,
  fieldsOf,
  namesIn,
  pickFields,
} from "../services/items/edits";
import {
  type Publishing,
  type Save,
  saveEdits,
  type SaveOutcome,
} from "../services/items/saveEdits";
import { showToast } from "../stores/toast";
import { storeUnsavedWork, type UnsavedWork } from "../stores/unsavedWork";

export interface ItemEditor {
  form: UseFormReturn<ItemFields>;
  values: ItemFields;
  hasEdits: boolean;
  /** False if this browser could not store the edits for a reload. */
  areEditsStored: boolean;
  saving: UseMutationResult<SaveOutcome, Error, Save>;
  save(publishing?: Publishing): Promise<void>;
  discard(): void;
  /** Keeps the other editor's values in `theirFields`, and saves the remaining edits. */
  resolveConflict(theirs: EditorItem, theirFields: FieldName[]): void;
}

function useStoredEdits(base: EditorItem, edits: Edits): boolean {
  const [areStored, setAreStored] = useState(true);
  useEffect(() => {
    const before = pickFields(base, namesIn(edits));
    storeUnsavedWork(base.id, { version: base.version, before, changes: edits }).then(
      () => setAreStored(true),
      () => setAreStored(false),
    );
  }, [base, edits]);
  return areStored;
}

/** The form holds `base`, the item as the editor last saw it on the server, plus their edits. */
export function useItemEditor(item: EditorItem, unsaved?: UnsavedWork | null): ItemEditor {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const [base, setBase] = useState({
    ...item,
    ...unsaved?.before,
    version: unsaved?.version ?? item.version,
  });
  const form = useForm<ItemFields>({
    resolver: zodResolver(itemFieldsSchema),
    defaultValues: { ...fieldsOf(item), ...unsaved?.changes },
  });
  const values = useWatch({ control: form.control }) as ItemFields;
  const edits = useMemo(() => editsBetween(base, values), [base, values]);
  const areEditsStored = useStoredEdits(base, edits);

  function startFrom(latest: EditorItem, keptEdits: Edits): void {
    setBase(latest);
    form.reset({ ...fieldsOf(latest), ...keptEdits });
  }

  const saving = useMutation({
    mutationFn: saveEdits,
    onSuccess: ({ latest, conflicts }, sent) => {
      queryClient.setQueryData(["items", latest.id], latest);
      if (conflicts.length > 0) return;
      const typedMeanwhile = editsBetween({ ...sent.base, ...sent.edits }, form.getValues());
      startFrom(latest, typedMeanwhile);
      const status = sent.publishing?.status;
      showToast(t(status && status !== "draft" ? `item.${status}` : "common.saved"));
    },
  });

  return {
    form,
    values,
    hasEdits: namesIn(edits).length > 0,
    areEditsStored,
    saving,
    save: (publishing) => form.handleSubmit(() => saving.mutate({ base, edits, publishing }))(),
    discard: () => startFrom(item, {}),
    resolveConflict(theirs, theirFields) {
      const keptNames = namesIn(edits).filter((name) => !theirFields.includes(name));
      const keptEdits = pickFields(edits, keptNames);
      startFrom(theirs, keptEdits);
      saving.mutate({ base: theirs, edits: keptEdits, publishing: saving.variables?.publishing });
    },
  };
}
