import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useServices } from "../../hooks/useServices";
import { Button } from "./Button";
import { Dialog } from "./Dialog";
import { Text } from "./Text";

/** Draws the question asked through `overlays.confirm`. */
export function ConfirmationHost(): ReactNode {
  const { t } = useTranslation();
  const question = useStore(useServices().overlays.store, (overlays) => overlays.question);
  if (!question) return null;
  return (
    <Dialog onClose={() => question.answer(false)}>
      <Text variant="heading" role="heading" className="text-center">
        {question.title}
      </Text>
      {question.message !== undefined && (
        <Text tone="muted" className="text-center">
          {question.message}
        </Text>
      )}
      <Button
        label={question.confirmLabel}
        variant={question.isDestructive ? "danger" : "primary"}
        className="mt-3"
        onPress={() => question.answer(true)}
      />
      <Button
        label={question.cancelLabel ?? t("common.cancel")}
        variant="neutral"
        onPress={() => question.answer(false)}
      />
    </Dialog>
  );
}
