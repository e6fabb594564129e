import { useTranslation } from "react-i18next";
import type { Action } from "../action";
import { useOpenLibrary } from "../library/useOpenLibrary";

/** The next step from a page that has nothing to play. */
export function useLibraryAction(): Action {
  const { t } = useTranslation();
  const openLibrary = useOpenLibrary();
  return {
    label: t("listening.openLibrary"),
    icon: "headphones",
    onPress: () => openLibrary("talk"),
  };
}
