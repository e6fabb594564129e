import { useNavigation } from "@react-navigation/native";
import { type ContentSummary, formatClock, type Note } from "@savana/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Action } from "../../hooks/action";
import { useDeleteNote } from "../../hooks/notes/useDeleteNote";
import { useNotedTalk } from "../../hooks/notes/useNotedTalk";
import { useLanguage } from "../../hooks/useLanguage";
import { useServices } from "../../hooks/useServices";
import { notesAsText } from "../../services/notes/noteText";
import { ActionSheet } from "../common/ActionSheet";

interface NoteMenuProps {
  note: Note;
  talk?: ContentSummary;
  onClose(): void;
}

export function NoteMenu({ note, talk, onClose }: NoteMenuProps): ReactNode {
  const { t } = useTranslation();
  const { device, notes } = useServices();
  const language = useLanguage();
  const navigation = useNavigation();
  const deleteNote = useDeleteNote();
  const noted = useNotedTalk(note.itemId);

  function shareReflection(): void {
    const { positionSec, text } = note;
    // A post can link only a talk that its readers can open.
    const item = noted.isUnpublished ? undefined : (talk ?? noted.talk);
    navigation.navigate("PostEditor", item ? { item, positionSec, text } : { text });
  }

  const actions: Action[] = [
    {
      icon: "pencil-outline",
      label: t("common.edit"),
      onPress: () => navigation.navigate("NoteEditor", { anchor: notes.edit(note) }),
    },
    {
      icon: "share-variant-outline",
      label: t("notes.shareText"),
      onPress: () => void device.shareText(notesAsText({ newest: note, notes: [note] }, language)),
    },
    { icon: "account-group-outline", label: t("notes.shareReflection"), onPress: shareReflection },
    {
      icon: "trash-can-outline",
      label: t("common.delete"),
      isDestructive: true,
      onPress: () => void deleteNote(note),
    },
  ];

  const title = t("notes.noteAt", { time: formatClock(note.positionSec) });
  return <ActionSheet title={title} actions={actions} onClose={onClose} />;
}
