import { useNavigation } from "@react-navigation/native";
import { type ContentSummary, inLanguage } from "@savana/core";
import { useTranslation } from "react-i18next";
import type { Action } from "../action";
import { useLanguage } from "../useLanguage";

export type NameActions = Partial<Record<"teacher" | "series", Action>>;

/** The ways to the pages of an item's teacher and series, labelled with their names. */
export function useNameActions(item: ContentSummary): NameActions {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const { kind, speaker, seriesId } = item;
  const actions: NameActions = {};
  if (speaker) {
    actions.teacher = {
      icon: "account-voice",
      label: inLanguage(item, "speaker", language),
      onPress: () => navigation.navigate("Teacher", { speaker, kind }),
    };
  }
  if (seriesId) {
    actions.series = {
      icon: "format-list-numbered",
      label: inLanguage(item, "seriesTitle", language) || t("series.title"),
      onPress: () => navigation.navigate("Series", { seriesId }),
    };
  }
  return actions;
}
