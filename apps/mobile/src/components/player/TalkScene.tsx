import { useNavigation } from "@react-navigation/native";
import { type ContentSummary, pictureOf } from "@savana/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "../common/IconButton";
import { Scene } from "../common/Scene";
import { FavouriteButton } from "../favourites/FavouriteButton";
import { Cover } from "../library/Cover";
import { RepeatButton } from "./RepeatButton";
import { ShareButton } from "./ShareButton";

interface TalkSceneProps {
  item: ContentSummary;
  /** Shown at the foot of the picture. */
  children: ReactNode;
}

export function TalkScene({ item, children }: TalkSceneProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { coverKey, scene } = pictureOf(item);
  return (
    <View className="grow gap-2 px-3 pb-7" style={{ paddingTop: insets.top + 8 }}>
      {coverKey ? (
        <>
          <Cover item={item} isLarge className="absolute inset-0" />
          {/* A cover can be any colour, so the status bar gets a background of its own. */}
          <View className="absolute inset-x-0 top-0 bg-scrim/60" style={{ height: insets.top }} />
        </>
      ) : (
        <Scene name={scene} className="absolute inset-0" />
      )}
      <View className="grow flex-row items-start justify-between">
        <IconButton
          variant="overScene"
          icon="chevron-down"
          iconSize={30}
          label={t("player.close")}
          onPress={() => navigation.goBack()}
        />
        <View className="flex-row gap-2">
          <RepeatButton item={item} />
          <FavouriteButton item={item} />
          <ShareButton item={item} />
        </View>
      </View>
      {children}
    </View>
  );
}
