import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "../useServices";

/** Android's back button asks first. A question left unanswered goes away with the sitting. */
export function useBackEndsSitting(): void {
  const { t } = useTranslation();
  const { device, overlays, practice } = useServices();
  useFocusEffect(
    useCallback(() => {
      const question = {
        title: t("sitting.endQuestion"),
        confirmLabel: t("sitting.end"),
        cancelLabel: t("sitting.keepSitting"),
      };
      const stopListening = device.lifecycle.onBackPress(async () => {
        if (await overlays.confirm(question)) practice.sitting.endEarly();
      });
      return () => {
        stopListening();
        overlays.store.getState().question?.answer(false);
      };
    }, [device, overlays, practice, t]),
  );
}
