import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

/** The shape of posts or comments that are on their way. */
export function WritingSkeleton({ count }: { count: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t("common.loading")} className="gap-3">
      {Array.from({ length: count }, (_writing, index) => (
        <View key={index} className="gap-3 rounded-card bg-card p-gutter">
          <View className="flex-row items-center gap-2.5">
            <View className="h-10 w-10 rounded-full bg-control" />
            <View className="h-3.5 w-2/5 rounded-full bg-control" />
          </View>
          <View className="h-3.5 rounded-full bg-control" />
          <View className="h-3.5 w-3/4 rounded-full bg-control" />
        </View>
      ))}
    </View>
  );
}
