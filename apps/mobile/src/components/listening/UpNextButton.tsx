import { useNavigation } from "@react-navigation/native";
import type { ContentSummary } from "@savana/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useUpNext } from "../../hooks/listening/useUpNext";
import { Badge } from "../common/Badge";
import { Icon } from "../common/Icon";
import { Touchable } from "../common/Touchable";

export function UpNextButton({ item }: { item: ContentSummary }): ReactNode {
  const { t } = useTranslation();
  const count = useUpNext().length;
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={count > 0 ? `${t("upNext.title")}: ${count}` : t("upNext.title")}
      onPress={() => navigation.navigate("UpNext", { from: item })}
      className="min-h-target min-w-12 grow items-center justify-center rounded-control bg-control"
    >
      <Icon name="playlist-play" size={26} />
      {count > 0 && (
        <View className="absolute -right-1.5 -top-1.5">
          <Badge label={String(count)} />
        </View>
      )}
    </Touchable>
  );
}
