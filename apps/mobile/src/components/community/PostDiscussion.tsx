import type { Comment, Post } from "@savana/core";
import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, type TextInput } from "react-native";
import { useCanRespond } from "../../hooks/community/useCanRespond";
import { useDiscussion } from "../../hooks/community/useDiscussion";
import { useScrollToRow } from "../../hooks/community/useScrollToRow";
import { useServices } from "../../hooks/useServices";
import { Notice } from "../common/Notice";
import { PagedList } from "../common/PagedList";
import { Text } from "../common/Text";
import { CommentMenu } from "./CommentMenu";
import { CommentRow } from "./CommentRow";
import { Composer } from "./Composer";
import { GapButton } from "./GapButton";
import { PostInFull } from "./PostInFull";
import { WritingSkeleton } from "./WritingSkeleton";

/** A post, its comments and the composer. `commentId` names a comment to land on. */
export function PostDiscussion({ post, commentId }: { post: Post; commentId?: string }): ReactNode {
  const { t } = useTranslation();
  const { comments } = useServices().community;
  const discussion = useDiscussion(post.id, commentId);
  const { release, ...scrolling } = useScrollToRow(discussion.list.items, discussion.highlightedId);
  const input = useRef<TextInput>(null);
  const [menuComment, setMenuComment] = useState<Comment | null>(null);
  const isOpen = post.status === "visible";
  const canReply = useCanRespond() && isOpen;

  function reply(comment: Comment): void {
    comments.answer(post.id, comment);
    input.current?.focus();
  }

  function edit(comment: Comment): void {
    comments.beginEdit(comment);
    input.current?.focus();
  }

  function showSent(comment: Comment): void {
    Keyboard.dismiss();
    discussion.showSent(comment);
  }

  return (
    <>
      {discussion.isLandingGone && (
        <Notice
          icon="comment-off-outline"
          variant="neutral"
          title={t("comments.landingGone")}
          className="mx-gutter mb-2"
        />
      )}
      <PagedList
        {...scrolling}
        onTouchStart={release}
        list={discussion.list}
        // Rows that a landing skipped are measured on the way back up, and must not jolt the text.
        maintainVisibleContentPosition={{ disabled: false }}
        ListHeaderComponent={<PostInFull post={post} />}
        skeleton={<WritingSkeleton count={2} />}
        empty={
          <Text tone="muted" className="px-gutter">
            {t(isOpen ? "comments.none" : "community.closed")}
          </Text>
        }
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.kind}
        renderItem={({ item: row }) =>
          row.kind === "comment" ? (
            <CommentRow
              comment={row.comment}
              isHighlighted={row.key === discussion.highlightedId}
              canReply={canReply}
              onReply={() => reply(row.comment)}
              onOpenMenu={() => setMenuComment(row.comment)}
            />
          ) : (
            <GapButton row={row} discussion={discussion} onOpen={release} />
          )
        }
      />
      {isOpen && <Composer postId={post.id} inputRef={input} onSent={showSent} />}
      {menuComment && (
        <CommentMenu
          comment={menuComment}
          onEdit={isOpen ? () => edit(menuComment) : undefined}
          onClose={() => setMenuComment(null)}
        />
      )}
    </>
  );
}
