import { formatClock, type Note } from "@savana/core";
import { useTranslation } from "react-i18next";
import { useServices } from "../useServices";

/** Deletes a note once the person has confirmed it. */
export function useDeleteNote(): (note: Note) => Promise<void> {
  const { t } = useTranslation();
  const { notes, overlays } = useServices();
  return async (note) => {
    const isConfirmed = await overlays.confirm({
      title: t("notes.deleteQuestion", { time: formatClock(note.positionSec) }),
      message: t("notes.deleteWarning"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    notes.remove(note);
    overlays.toast(t("notes.deleted"));
  };
}
