import Slider from "@react-native-community/slider";
import { formatClock } from "@savana/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { colors } from "../../constants/colors";
import { IconButton } from "../common/IconButton";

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
    <View className="flex-row items-center gap-2">
      <IconButton
        variant="neutral"
        icon="rewind-5"
        label={t("postEditor.earlier", { count: STEP_SEC })}
        onPress={() => onChange(Math.max(positionSec - STEP_SEC, 0))}
      />
      <Slider
        accessibilityLabel={t("postEditor.moment")}
        accessibilityValue={{ text: formatClock(positionSec) }}
        value={positionSec}
        maximumValue={durationSec}
        step={1}
        onValueChange={(value) => onChange(Math.round(value))}
        thumbTintColor={colors.progress}
        minimumTrackTintColor={colors.progress}
        maximumTrackTintColor={colors.selected}
        style={{ flex: 1, height: 48 }}
      />
      <IconButton
        variant="neutral"
        icon="fast-forward-5"
        label={t("postEditor.later", { count: STEP_SEC })}
        onPress={() => onChange(Math.min(positionSec + STEP_SEC, durationSec))}
      />
    </View>
  );
}
