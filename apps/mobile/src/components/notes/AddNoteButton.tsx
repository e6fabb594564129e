import { useNavigation } from "@react-navigation/native";
import type { ContentSummary } from "@savana/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useRequireAccount } from "../../hooks/account/useRequireAccount";
import { useServices } from "../../hooks/useServices";
import { Button } from "../common/Button";

export function AddNoteButton({ item }: { item: ContentSummary }): ReactNode {
  const { t } = useTranslation();
  const { notes, playback } = useServices();
  const navigation = useNavigation();
  const requireAccount = useRequireAccount();

  function addNote(): void {
    // The position is taken first, because the talk plays on while a guest signs in.
    const anchor = notes.begin(item, playback.player.positionOf(item));
    requireAccount(() => navigation.navigate("NoteEditor", { anchor }));
  }

  return (
    <Button
      variant="neutral"
      size="small"
      icon="pencil-plus-outline"
      label={t("player.note")}
      spokenLabel={t("notes.add")}
      onPress={addNote}
      className="grow"
    />
  );
}
