import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { DownloadStatus } from "../../services/downloads/downloadStatus";
import { Button, type ButtonProps } from "../common/Button";
import { ProgressBar } from "../common/ProgressBar";
import type { DownloadFace } from "./DownloadControl";

interface ProgressButtonProps {
  face: DownloadFace;
  /** What it says before the download is asked for. */
  offer: Pick<ButtonProps, "label" | "spokenLabel" | "variant">;
}

/** A download's button, which grows to fill its row. */
export function ProgressButton({ face, offer }: ProgressButtonProps): ReactNode {
  const { t } = useTranslation();
  const { status, icon, percent, spokenLabel, onPress } = face;
  const moving = { label: `${percent}%`, spokenLabel: `${spokenLabel} ${percent}%` };
  const looks: Partial<Record<DownloadStatus, Partial<ButtonProps>>> = {
    none: offer,
    downloading: moving,
    retrying: moving,
    failed: { icon: "refresh", label: t("downloads.retry") },
  };
  return (
    <View className="shrink grow">
      <Button
        variant="neutral"
        size="small"
        className="grow"
        icon={icon}
        label={spokenLabel}
        onPress={onPress}
        {...looks[status]}
      />
      {looks[status] === moving && (
        <ProgressBar fraction={percent / 100} className="absolute inset-x-3 bottom-1" />
      )}
    </View>
  );
}
