import { useScrollToTop } from "@react-navigation/native";
import type { Post } from "@savana/core";
import type { FlashListRef } from "@shopify/flash-list";
import { type ReactNode, useRef } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useWaitingPostDrafts } from "../../hooks/community/useDrafts";
import { useFeed, useFeedCheck, useHasNewerPosts } from "../../hooks/community/useFeed";
import { useServices } from "../../hooks/useServices";
import { EmptyState } from "../common/EmptyState";
import { PagedList } from "../common/PagedList";
import { ComposeCard } from "./ComposeCard";
import { FloatingPill } from "./FloatingPill";
import { PostCard } from "./PostCard";
import { SuspensionNotice } from "./SuspensionNotice";
import { WritingSkeleton } from "./WritingSkeleton";

const FEED_VIEWS = {
  all: {},
  following: { following: true },
  answered: { answered: true },
  mine: { mine: true },
};
export type FeedView = keyof typeof FEED_VIEWS;

interface FeedProps {
  view: FeedView;
  search: string;
}

function FeedTop({ isMine }: { isMine: boolean }): ReactNode {
  const [newest, ...older] = useWaitingPostDrafts();
  return (
    <View className="pt-3">
      <SuspensionNotice className="mx-gutter mb-3" />
      <ComposeCard draft={newest} />
      {isMine && older.map((draft) => <ComposeCard key={draft.id} draft={draft} />)}
    </View>
  );
}

export function Feed({ view, search }: FeedProps): ReactNode {
  const { t } = useTranslation();
  const { inbox } = useServices().community;
  const list = useFeed({ ...FEED_VIEWS[view], q: search || undefined });
  const hasNewerPosts = useHasNewerPosts(view === "all" && !search ? list.items : undefined);
  const listRef = useRef<FlashListRef<Post>>(null);
  useFeedCheck();
  useScrollToTop(listRef);

  function refresh(): Promise<unknown> {
    inbox.checkForNews();
    return list.refresh();
  }

  function showNewer(): void {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    void refresh();
  }

  const emptyName = search ? "search" : view;
  const offersWriting = !search && (view === "all" || view === "mine");
  return (
    <View className="flex-1">
      <PagedList
        ref={listRef}
        list={{ ...list, refresh }}
        ListHeaderComponent={
          offersWriting ? <FeedTop isMine={view === "mine"} /> : <View className="h-3" />
        }
        skeleton={
          <View className="px-gutter">
            <WritingSkeleton count={3} />
          </View>
        }
        empty={
          <EmptyState
            scene="lotus"
            title={t(`community.empty.${emptyName}`)}
            message={t(`community.emptyHint.${emptyName}`)}
          />
        }
        keyExtractor={(post) => post.id}
        renderItem={({ item }) => <PostCard post={item} />}
      />
      {hasNewerPosts && (
        <FloatingPill
          icon="arrow-up"
          label={t("community.newPosts")}
          onPress={showNewer}
          className="top-2 self-center"
        />
      )}
    </View>
  );
}
