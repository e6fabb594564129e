import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useReaderLook } from "../../hooks/reader/useReaderLook";

const LINE_PERCENTS = [55, 0, 100, 96, 100, 92, 60, 0, 100, 94, 98, 40];

export function TextSkeleton(): ReactNode {
  const { t } = useTranslation();
  const { fillColor } = useReaderLook();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t("common.loading")}
      className="gap-4 px-6 pt-4"
    >
      {LINE_PERCENTS.map((percent, index) => (
        <View
          key={index}
          className="h-4 rounded-full"
          style={{ width: `${percent}%`, backgroundColor: fillColor }}
        />
      ))}
    </View>
  );
}
