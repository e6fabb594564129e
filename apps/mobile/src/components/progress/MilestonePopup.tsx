import { formatCount } from "@savana/core";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useMilestoneToShow } from "../../hooks/progress/useMilestoneToShow";
import { useServices } from "../../hooks/useServices";
import { Button } from "../common/Button";
import { Dialog } from "../common/Dialog";
import { Text } from "../common/Text";
import { MilestoneEmblem } from "./MilestoneEmblem";

export function MilestonePopup(): ReactNode {
  const { t } = useTranslation();
  const { device, practice } = useServices();
  const milestone = useMilestoneToShow();
  useEffect(() => {
    if (milestone) device.tapLightly();
  }, [device, milestone]);

  if (!milestone) return null;
  const { code, type, threshold } = milestone;
  const target = formatCount(threshold);
  const close = (): void => practice.awards.markSeen(code);
  return (
    <Dialog onClose={close}>
      <View className="items-center gap-1">
        <View className="mb-3 rounded-full bg-faint p-3.5">
          <View className="rounded-full bg-soft p-3.5">
            <MilestoneEmblem code={code} isEarned size={96} />
          </View>
        </View>
        <Text variant="secondary" strong tone="accentText" className="text-center">
          {t("milestones.reached")}
        </Text>
        <Text variant="display" role="heading" className="text-center">
          {t(`milestones.names.${type}`, { target })}
        </Text>
        <Text tone="muted" className="text-center">
          {t(`milestones.praise.${type}`, { target })}
        </Text>
      </View>
      <Button label={t("milestones.acknowledge")} onPress={close} className="mt-2" />
    </Dialog>
  );
}
