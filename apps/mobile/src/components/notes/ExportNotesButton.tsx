import type { Note } from "@savana/core";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "../../hooks/useServices";
import { errorMessage } from "../../i18n/errorMessage";
import { IconButton } from "../common/IconButton";

export function ExportNotesButton({ notes }: { notes: Note[] }): ReactNode {
  const { i18n, t } = useTranslation();
  const { notesExport, overlays } = useServices();
  const { mutate, isPending } = useMutation({
    mutationFn: () => notesExport.share(notes),
    onError: (error) => overlays.toast(errorMessage(error, i18n)),
  });
  if (notes.length === 0) return null;
  return (
    <IconButton
      icon="share-variant-outline"
      iconSize={22}
      label={t("notesExport.share")}
      disabled={isPending}
      onPress={mutate}
    />
  );
}
