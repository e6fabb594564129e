import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import type { Post } from "@savana/core";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { EmptyState } from "../../components/common/EmptyState";
import { ErrorState } from "../../components/common/ErrorState";
import { OfflineBanner } from "../../components/common/OfflineBanner";
import { PageHeader } from "../../components/common/PageHeader";
import { Screen } from "../../components/common/Screen";
import { FollowButton } from "../../components/community/FollowButton";
import { PostDiscussion } from "../../components/community/PostDiscussion";
import { WritingSkeleton } from "../../components/community/WritingSkeleton";
import { usePost } from "../../hooks/community/usePost";
import { hasStatus } from "../../services/api/apiError";

type PostParams = { postId: string; commentId?: string };

function NoPost({ error, onRetry }: { error: unknown; onRetry(): unknown }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!error) return <WritingSkeleton count={3} />;
  return (
    <ScrollView>
      {hasStatus(error, 404) ? (
        <EmptyState
          scene="bodhi"
          title={t("community.gone")}
          message={t("community.goneHint")}
          action={{ label: t("common.back"), onPress: () => navigation.goBack() }}
        />
      ) : (
        <ErrorState error={error} onRetry={onRetry} />
      )}
    </ScrollView>
  );
}

function PostContent({ postId, commentId }: PostParams): ReactNode {
  const { t } = useTranslation();
  const { data, error, refetch } = usePost(postId);
  // Signing in empties the cache, and the composer must stay to send what the guest wrote.
  const [lastVisible, setLastVisible] = useState<Post>();
  if (data?.status === "visible" && data !== lastVisible) setLastVisible(data);
  const isGone: boolean = hasStatus(error, 404);
  const post = isGone ? undefined : (data ?? lastVisible);

  return (
    <Screen>
      <PageHeader title={post?.title ?? t("community.reflection")}>
        {post?.status === "visible" && <FollowButton post={post} />}
      </PageHeader>
      <OfflineBanner message={t("community.offline")} />
      {post ? (
        <PostDiscussion post={post} commentId={commentId} />
      ) : (
        <NoPost error={error} onRetry={refetch} />
      )}
    </Screen>
  );
}

export function PostScreen({ route: { params } }: StaticScreenProps<PostParams>): ReactNode {
  return <PostContent key={[params.postId, params.commentId].join()} {...params} />;
}
