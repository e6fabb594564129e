import { useNavigation } from "@react-navigation/native";
import { type ContentSummary, isNearEnd } from "@savana/core";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useWaitingPostDrafts } from "../../hooks/community/useDrafts";
import { useFeed, useFeedCheck } from "../../hooks/community/useFeed";
import { useCanRespond } from "../../hooks/community/useStanding";
import { useServices } from "../../hooks/useServices";
import { Button } from "../common/Button";
import { OfflineBanner } from "../common/OfflineBanner";
import { Pill } from "../common/Pill";
import { Text } from "../common/Text";
import { MoreOfList } from "./MoreOfList";
import { PostCard } from "./PostCard";
import { SuspensionNotice } from "./SuspensionNotice";

/** The Player's tab of the posts that link this talk. */
export function TalkReflections({ item }: { item: ContentSummary }): ReactNode {
  const { t } = useTranslation();
  const { player } = useServices().playback;
  const navigation = useNavigation();
  const hasDraft = useWaitingPostDrafts().some(({ link }) => link?.item.id === item.id);
  const canWrite = useCanRespond() || hasDraft;
  const [order, setOrder] = useState<"moment">();
  const list = useFeed({ linkedItemId: item.id, order });
  useFeedCheck();

  function share(): void {
    const nowSec = player.positionOf(item);
    // Someone who has heard it through is writing about the whole talk.
    const positionSec = isNearEnd(nowSec, item.durationSec ?? 0) ? undefined : nowSec;
    navigation.navigate("PostEditor", { item, positionSec });
  }

  return (
    <View className="py-3">
      <OfflineBanner message={t("community.offline")} />
      <SuspensionNotice className="mx-gutter mb-3" />
      <Button
        variant="soft"
        icon="pencil"
        label={t("community.share")}
        disabled={!canWrite}
        onPress={share}
        className="mx-gutter mb-3"
      />
      {item.kind !== "meditation" && list.items?.length !== 0 && (
        <View role="radiogroup" className="mx-gutter mb-1 flex-row flex-wrap gap-x-2">
          <Pill
            label={t("sadhu.newestFirst")}
            isSelected={!order}
            onPress={() => setOrder(undefined)}
          />
          <Pill
            label={t("sadhu.byMoment")}
            isSelected={order === "moment"}
            onPress={() => setOrder("moment")}
          />
        </View>
      )}
      {list.items?.map((post) => (
        <PostCard key={post.id} post={post} />
      ))}
      {list.items?.length === 0 && (
        <Text tone="muted" className="px-8 py-4 text-center">
          {t("community.talkEmpty")}
        </Text>
      )}
      <MoreOfList list={list} />
    </View>
  );
}
