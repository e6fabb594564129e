import { useScrollToTop } from "@react-navigation/native";
import type { Post } from "@savana/core";
import type { FlashListRef } from "@shopify/flash-list";
import { type ReactNode, useRef } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useWaitingPostDrafts } from "../../hooks/community/useDrafts";
import { useFeed } from "../../hooks/community/useFeed";
import { useServices } from "../../hooks/useServices";
import { EmptyState } from "../common/EmptyState";
import { PagedList } from "../common/PagedList";
import { ComposeCard } from "./ComposeCard";
import { PostCard } from "./PostCard";
import { SuspensionNotice } from "./SuspensionNotice";
import { WritingSkeleton } from "./WritingSkeleton";

interface FeedProps {
  isMine: boolean;
}

function FeedTop({ isMine }: FeedProps): ReactNode {
  const [newest, ...older] = useWaitingPostDrafts();
  return (
    <View className="pt-3">
      <SuspensionNotice className="mx-gutter mb-3" />
      <ComposeCard draft={newest} />
      {isMine && older.map((draft) => <ComposeCard key={draft.id} draft={draft} />)}
    </View>
  );
}

export function Feed({ isMine }: FeedProps): ReactNode {
  const { t } = useTranslation();
  const { inbox } = useServices().community;
  const list = useFeed(isMine ? { mine: true } : {});
  const listRef = useRef<FlashListRef<Post>>(null);
  useScrollToTop(listRef);

  function refresh(): Promise<unknown> {
    inbox.checkForNews();
    return list.refresh();
  }

  return (
    <PagedList
      ref={listRef}
      list={{ ...list, refresh }}
      ListHeaderComponent={<FeedTop isMine={isMine} />}
      skeleton={
        <View className="px-gutter">
          <WritingSkeleton count={3} />
        </View>
      }
      empty={
        <EmptyState
          scene="lotus"
          title={t(isMine ? "community.mineEmpty" : "community.empty")}
          message={t(isMine ? "community.mineEmptyHint" : "community.emptyHint")}
        />
      }
      keyExtractor={(post) => post.id}
      renderItem={({ item }) => <PostCard post={item} />}
    />
  );
}
