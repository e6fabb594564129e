import { useNavigation } from "@react-navigation/native";
import type { Post } from "@savana/core";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useIsModerator } from "../../hooks/account/useProfile";
import type { Action } from "../../hooks/action";
import { useIsPostDraftKept } from "../../hooks/community/useDrafts";
import { useMenuActions } from "../../hooks/community/useMenuActions";
import { useCanRespond } from "../../hooks/community/useStanding";
import { useAttempt } from "../../hooks/moderation/useAttempt";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useServices } from "../../hooks/useServices";
import { ActionSheet } from "../common/ActionSheet";
import { IconButton } from "../common/IconButton";
import { AuthorLine } from "./AuthorLine";
import { StatusNotice } from "./StatusNotice";

interface PostHeadingProps {
  post: Post;
  /** Called once the reader has deleted the post, or blocked its author. */
  onGone?(): void;
}

function PostMenu({ post, onGone, onClose }: PostHeadingProps & { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { posts } = useServices().community;
  const navigation = useNavigation();
  const hasDraft = useIsPostDraftKept(post.id);
  const canEdit = useCanRespond() || hasDraft;
  const own = {
    edit: canEdit ? () => navigation.navigate("PostEditor", { post }) : undefined,
    delete: () => posts.delete(post.id).then(onGone),
  };
  const attempt = useAttempt();
  const mayPin = useIsModerator() && post.status === "visible";
  const pin: Action = {
    label: t(post.isPinned ? "moderation.unpin" : "moderation.pin"),
    hint: post.isPinned ? undefined : t("moderation.pinHint"),
    icon: post.isPinned ? "pin-off-outline" : "pin-outline",
    onPress: () =>
      void attempt({
        work: () => posts.setPinned(post.id, !post.isPinned),
        doneMessage: t(post.isPinned ? "moderation.unpinned" : "moderation.pinned"),
      }),
  };
  const usual = useMenuActions("post", post, own, onGone);
  const actions = mayPin ? [pin, ...usual] : usual;
  return <ActionSheet title={t("community.reflection")} actions={actions} onClose={onClose} />;
}

/** A post's author, its menu, and its state if others cannot see it. */
export function PostHeading({ post, onGone }: PostHeadingProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const hasDraft = useIsPostDraftKept(post.id);
  // The menu keeps the post that it was opened for, even if the list gives this row to another.
  const [menuPost, setMenuPost] = useState<Post | null>(null);
  return (
    <>
      <AuthorLine
        author={post.author}
        createdAt={post.publishedAt ?? post.createdAt}
        editedAt={post.editedAt}
      >
        <IconButton
          icon="dots-horizontal"
          iconSize={22}
          tone="muted"
          label={t("common.more")}
          disabled={!isOnline && !hasDraft}
          onPress={() => setMenuPost(post)}
        />
      </AuthorLine>
      <StatusNotice status={post.status} />
      {menuPost && <PostMenu post={menuPost} onGone={onGone} onClose={() => setMenuPost(null)} />}
    </>
  );
}
