import { zodResolver } from "@hookform/resolvers/zod";
import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native";
import { formatClock } from "@savana/core";
import { useEffect } from "react";
import { type Control, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { type NoteAnchor, type NoteForm, noteFormSchema } from "../../services/notes/notes";
import { useServices } from "../useServices";

interface NoteWriting {
  control: Control<NoteForm>;
  save(): Promise<void>;
}

/** Keeps each keystroke as a draft, asks before one is thrown away, and closes once it is saved. */
export function useNoteForm(anchor: NoteAnchor): NoteWriting {
  const { t } = useTranslation();
  const { notes, overlays, records } = useServices();
  const navigation = useNavigation();
  const hasChanges = useStore(notes.drafts.store, (drafts) => anchor.id in drafts);
  const { control, formState, handleSubmit, subscribe } = useForm({
    resolver: zodResolver(noteFormSchema),
    defaultValues: {
      text: (notes.drafts.get(anchor.id) ?? records.notes.get(anchor.id))?.text ?? "",
    },
  });

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ type, values }) => {
          if (type === "change") notes.keepDraft({ ...anchor, ...values });
        },
      }),
    [subscribe, notes, anchor],
  );

  async function askBefore(leaving: NavigationAction): Promise<void> {
    const isConfirmed = await overlays.confirm({
      title: t("notes.discardQuestion"),
      message: t("notes.discardWarning"),
      confirmLabel: t("notes.discard"),
      cancelLabel: t("notes.keepWriting"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    notes.drafts.remove([anchor.id]);
    navigation.dispatch(leaving);
  }
  usePreventRemove(hasChanges, ({ data }) => void askBefore(data.action));

  const isSaved = formState.isSubmitSuccessful;
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  return {
    control,
    save: handleSubmit(({ text }) => {
      // Untouched text must not overwrite an edit that has just come from another phone.
      if (hasChanges) notes.save({ ...anchor, text });
      overlays.toast(t("notes.saved", { time: formatClock(anchor.positionSec) }));
    }),
  };
}
