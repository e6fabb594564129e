import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

/** The shape of a list that is on its way. It stands still, which is calm and costs no battery. */
export function SkeletonRows({ count = 5 }: { count?: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t("common.loading")}>
      {Array.from({ length: count }, (_row, index) => (
        <View key={index} className="flex-row items-center gap-3.5 px-gutter py-2">
          <View className="h-14 w-14 rounded-thumbnail bg-control" />
          <View className="flex-1 gap-2.5">
            <View className="h-4 w-4/5 rounded-full bg-control" />
            <View className="h-3 w-1/2 rounded-full bg-control" />
            <View className="h-3 w-1/3 rounded-full bg-control" />
          </View>
        </View>
      ))}
    </View>
  );
}
