import { useNavigation } from "@react-navigation/native";
import { formatClock } from "@savana/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useLanguage } from "../../hooks/useLanguage";
import { useServices } from "../../hooks/useServices";
import { talkTitleOf } from "../../services/notes/noteText";
import { Button } from "../common/Button";
import { Notice } from "../common/Notice";

interface UnfinishedNoteProps {
  /** Looks only among this talk's drafts. */
  itemId?: string;
  /** The note that is open already. */
  exceptId?: string;
}

/** Offers a note that was still being written when the app was closed. */
export function UnfinishedNote({ itemId, exceptId }: UnfinishedNoteProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const { drafts } = useServices().notes;
  const draft = useStore(drafts.store, () =>
    drafts.all().find((each) => each.id !== exceptId && (!itemId || each.itemId === itemId)),
  );

  if (!draft) return null;
  return (
    <Notice
      icon="pencil-outline"
      title={t("notes.unfinished", { time: formatClock(draft.positionSec) })}
      message={itemId ? undefined : talkTitleOf(draft, language)}
      className="mx-gutter my-2"
    >
      <Button
        size="small"
        label={t("notes.finishWriting")}
        onPress={() => navigation.navigate("NoteEditor", { anchor: draft })}
        className="grow"
      />
    </Notice>
  );
}
