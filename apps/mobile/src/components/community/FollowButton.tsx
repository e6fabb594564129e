import type { Post } from "@savana/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useRequireAccount } from "../../hooks/account/useRequireAccount";
import { useAttempt } from "../../hooks/moderation/useAttempt";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useServices } from "../../hooks/useServices";
import { IconButton } from "../common/IconButton";

const ICONS = { following: "bell-ring", muted: "bell-off-outline", none: "bell-outline" } as const;

/** Follows a discussion, or mutes one that is followed. */
export function FollowButton({ post }: { post: Post }): ReactNode {
  const { t } = useTranslation();
  const { posts } = useServices().community;
  const requireAccount = useRequireAccount();
  const attempt = useAttempt();
  const isOnline = useIsOnline();
  const isFollowing = post.subscription === "following";
  const next = isFollowing ? "muted" : "following";

  function change(): void {
    void attempt({
      work: () => posts.subscribe(post.id, next),
      doneMessage: t(`comments.subscribed.${next}`),
    });
  }

  return (
    <IconButton
      icon={ICONS[post.subscription ?? "none"]}
      tone={isFollowing ? "accentIcon" : "ink"}
      label={t(isFollowing ? "comments.mute" : "comments.follow")}
      disabled={!isOnline}
      onPress={() => requireAccount(change)}
    />
  );
}
