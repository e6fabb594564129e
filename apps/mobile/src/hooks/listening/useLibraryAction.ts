import { useTranslation } from "react-i18next";
import type { ButtonProps } from "../../components/common/Button";
import { useOpenLibrary } from "../library/useOpenLibrary";

/** The next step from a page that has nothing to play. */
export function useLibraryAction(): ButtonProps {
  const { t } = useTranslation();
  const openLibrary = useOpenLibrary();
  return {
    label: t("listening.openLibrary"),
    icon: "headphones",
    onPress: () => openLibrary("talk"),
  };
}
