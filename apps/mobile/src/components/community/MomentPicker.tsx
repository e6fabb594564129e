import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "../common/IconButton";
import { SeekTrack } from "../player/SeekTrack";

const STEP_SEC = 5;

interface MomentPickerProps {
  positionSec: number;
  durationSec: number;
  onChange(positionSec: number): void;
}

/** The slider comes near, and the buttons beside it find the exact place. */
export function MomentPicker({ positionSec, durationSec, onChange }: MomentPickerProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-4">
      <IconButton
        variant="neutral"
        icon="rewind-5"
        label={t("postEditor.earlier", { count: STEP_SEC })}
        onPress={() => onChange(Math.max(positionSec - STEP_SEC, 0))}
      />
      <View className="flex-1">
        <SeekTrack
          positionSec={positionSec}
          durationSec={durationSec}
          onDrag={(draggedSec) => draggedSec !== null && onChange(draggedSec)}
          onSeek={onChange}
        />
      </View>
      <IconButton
        variant="neutral"
        icon="fast-forward-5"
        label={t("postEditor.later", { count: STEP_SEC })}
        onPress={() => onChange(Math.min(positionSec + STEP_SEC, durationSec))}
      />
    </View>
  );
}
