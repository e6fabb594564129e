import { useNavigation } from "@react-navigation/native";
import { type ContentSummary, inLanguage } from "@savana/core";
import { useTranslation } from "react-i18next";
import type { Action } from "../action";
import { useLanguage } from "../useLanguage";

/** The ways to an item's teacher and series from its menu. A row's own lines are too small to tap. */
export function useNameActions(item: ContentSummary): Action[] {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const { kind, speaker, seriesId } = item;
  const actions: Action[] = [];
  if (speaker) {
    actions.push({
      icon: "account-voice",
      label: inLanguage(item, "speaker", language),
      onPress: () => navigation.navigate("Teacher", { speaker, kind }),
    });
  }
  if (seriesId) {
    actions.push({
      icon: "format-list-numbered",
      label: inLanguage(item, "seriesTitle", language) || t("series.title"),
      onPress: () => navigation.navigate("Series", { seriesId }),
    });
  }
  return actions;
}
