import { useTranslation } from "react-i18next";
import { useTalkMoments } from "./useNotes";

export function useNotesTabLabel(itemId: string): string {
  const { t } = useTranslation();
  const count = useTalkMoments(itemId).length;
  return count === 0 ? t("notes.title") : t("notes.titleWithCount", { count });
}
