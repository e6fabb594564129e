import { type Post, REACTION_TYPES, type Reaction, type ReactionType } from "@savana/core";
import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { type PagedItems, usePagedQuery } from "../../hooks/usePagedQuery";
import { useServices } from "../../hooks/useServices";
import { fetchReactions, fetchSadhus } from "../../services/api/communityApi";
import { communityKeys } from "../../services/community/queryKeys";
import { Icon } from "../common/Icon";
import { Sheet } from "../common/Sheet";
import { Text } from "../common/Text";
import { UnderlineTabs } from "../common/UnderlineTabs";
import { AuthorName } from "./AuthorName";
import { Avatar } from "./Avatar";
import { MoreOfList } from "./MoreOfList";
import { REACTION_ICONS } from "./ReactionBar";

function ReactionRow({ reaction: { member, isBlocked, type } }: { reaction: Reaction }): ReactNode {
  const { t } = useTranslation();
  const author = isBlocked ? { ...member, displayName: t("reactions.blockedMember") } : member;
  return (
    <View accessible className="flex-row items-center gap-3 px-gutter py-2">
      <Avatar author={author} />
      <View className="flex-1">
        <AuthorName author={author} />
      </View>
      <Icon name={REACTION_ICONS[type]} tone="accentIcon" label={t(`reactions.types.${type}`)} />
    </View>
  );
}

function ReactionList({ list }: { list: PagedItems<Reaction> }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="min-h-[45vh] pt-2">
      {list.items?.map((reaction) => (
        <ReactionRow key={reaction.member.id} reaction={reaction} />
      ))}
      {list.items?.length === 0 && (
        <Text tone="muted" className="p-8 text-center">
          {t("reactions.none")}
        </Text>
      )}
      <MoreOfList list={list} />
    </View>
  );
}

/** Who gave which reaction to a post. The counts are fetched with each list, so the two agree. */
export function ReactionsSheet({ post, onClose }: { post: Post; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { api, community } = useServices();
  const [selected, setSelected] = useState<ReactionType | "all">("all");
  const list = usePagedQuery({
    queryKey: [...communityKeys.reactions(post.id), selected],
    fetchPage: (cursor) =>
      fetchReactions(api, post.id, { type: selected === "all" ? undefined : selected, cursor }),
    gcTime: 0,
  });
  useEffect(() => community.cache.refreshPost(post.id), [community, post.id, selected]);
  const typeTabs = REACTION_TYPES.map((type) => ({
    key: type,
    label: `${t(`reactions.types.${type}`)} ${post.reactions[type]}`,
  }));

  return (
    <Sheet title={t("reactions.title")} onClose={onClose}>
      <UnderlineTabs
        tabs={[{ key: "all", label: t("community.all") }, ...typeTabs]}
        selected={selected}
        onSelect={(key) => setSelected(key)}
      />
      <ReactionList list={list} />
    </Sheet>
  );
}

/** Who said Sadhu to a comment. */
export function SadhusSheet({
  commentId,
  onClose,
}: {
  commentId: string;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const { api } = useServices();
  const list = usePagedQuery({
    queryKey: communityKeys.reactions(commentId),
    fetchPage: (cursor) => fetchSadhus(api, commentId, cursor),
    gcTime: 0,
  });
  return (
    <Sheet title={t("reactions.types.sadhu")} onClose={onClose}>
      <ReactionList list={list} />
    </Sheet>
  );
}
