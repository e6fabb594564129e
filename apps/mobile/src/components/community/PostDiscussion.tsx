import { cappedCount, type Comment, type Post } from "@savana/core";
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, type TextInput, View } from "react-native";
import { useDiscussionVisit } from "../../hooks/community/useDiscussionVisit";
import { useScrollToRow } from "../../hooks/community/useScrollToRow";
import { useCanRespond } from "../../hooks/community/useStanding";
import { useServices } from "../../hooks/useServices";
import { Notice } from "../common/Notice";
import { PagedList } from "../common/PagedList";
import { Text } from "../common/Text";
import { CommentMenu } from "./CommentMenu";
import { CommentRow } from "./CommentRow";
import { CommentsHeading } from "./CommentsHeading";
import { Composer } from "./Composer";
import { FloatingPill } from "./FloatingPill";
import { PostInFull } from "./PostInFull";
import { SadhusSheet } from "./ReactionsSheet";
import { WritingSkeleton } from "./WritingSkeleton";

function NewCommentsLine({ count }: { count: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-3 px-gutter py-2">
      <View className="h-px min-w-4 flex-1 bg-accentIcon" />
      <Text
        variant="caption"
        strong
        role="heading"
        tone="accentText"
        className="shrink text-center"
      >
        {t("comments.newSinceVisit", { number: cappedCount(count) })}
      </Text>
      <View className="h-px min-w-4 flex-1 bg-accentIcon" />
    </View>
  );
}

/** A post, its comments and the composer. `commentId` names a comment to open at. */
export function PostDiscussion({ post, commentId }: { post: Post; commentId?: string }): ReactNode {
  const { t } = useTranslation();
  const { comments } = useServices().community;
  const { discussion, newComments, target, shortcut, ...visit } = useDiscussionVisit(
    post,
    commentId,
  );
  const { list, earlier } = discussion;
  const { release, ...scrolling } = useScrollToRow(list.items, target);
  const input = useRef<TextInput>(null);
  const [menuComment, setMenuComment] = useState<Comment | null>(null);
  const [sadhusCommentId, setSadhusCommentId] = useState<string | null>(null);
  const [postHeight, setPostHeight] = useState(0);
  const [isPastPost, setIsPastPost] = useState(false);
  const isOpen = post.status === "visible";
  const canRespond = useCanRespond() && isOpen;

  // The list reports what is on the screen only when the indexes change, and not the comments.
  // Until the next frame it holds the old indexes, and throws if the comments have become fewer.
  useEffect(() => {
    const frame = requestAnimationFrame(() => scrolling.ref.current?.recomputeViewableItems());
    return () => cancelAnimationFrame(frame);
  }, [scrolling.ref, list.items]);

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
    visit.goTo(comment);
  }

  function drawComment({ item: comment }: { item: Comment }): ReactElement {
    return (
      <View>
        {comment.id === newComments.firstId && <NewCommentsLine count={newComments.count} />}
        <CommentRow
          comment={comment}
          talk={post.linkedItem}
          isNew={newComments.isNew(comment)}
          isHighlighted={comment.id === target?.id && target.isHighlighted}
          canRespond={canRespond}
          onReply={() => reply(comment)}
          onOpenMenu={() => setMenuComment(comment)}
        />
      </View>
    );
  }

  const heading = (
    <CommentsHeading
      count={post.commentCount}
      earlier={earlier}
      onShowEarlier={visit.showEarlier}
    />
  );
  return (
    <>
      {visit.isTargetGone && (
        <Notice
          icon="comment-off-outline"
          variant="neutral"
          title={t("comments.gone")}
          className="mx-gutter mb-2"
        />
      )}
      <View className="flex-1">
        <PagedList
          {...scrolling}
          onTouchStart={release}
          onScroll={({ nativeEvent }) => setIsPastPost(nativeEvent.contentOffset.y > postHeight)}
          list={list}
          // Earlier comments arrive above the reader, and must not move the text.
          maintainVisibleContentPosition={{ disabled: false }}
          onViewableItemsChanged={({ viewableItems }) =>
            visit.setOnScreen(viewableItems.map(({ item }) => item))
          }
          ListHeaderComponent={
            <>
              <View onLayout={({ nativeEvent }) => setPostHeight(nativeEvent.layout.height)}>
                <PostInFull post={post} />
              </View>
              {heading}
            </>
          }
          skeleton={<WritingSkeleton count={2} />}
          empty={
            <Text tone="muted" className="px-gutter">
              {t(isOpen ? "comments.none" : "community.closed")}
            </Text>
          }
          keyExtractor={(comment) => comment.id}
          renderItem={drawComment}
        />
        {earlier && isPastPost && (
          <View className="absolute left-0 right-0 top-0 border-b border-control">{heading}</View>
        )}
        {shortcut && (
          <FloatingPill
            icon={shortcut.name === "latest" ? "arrow-down" : "comment-outline"}
            label={t(`comments.${shortcut.name}`)}
            isBusy={discussion.isJumping}
            onPress={shortcut.go}
            className="bottom-3 right-4"
          />
        )}
      </View>
      {isOpen && <Composer post={post} inputRef={input} onSent={showSent} />}
      {menuComment && (
        <CommentMenu
          comment={menuComment}
          onEdit={canRespond ? () => edit(menuComment) : undefined}
          onShowSadhus={() => setSadhusCommentId(menuComment.id)}
          onClose={() => setMenuComment(null)}
        />
      )}
      {sadhusCommentId !== null && (
        <SadhusSheet commentId={sadhusCommentId} onClose={() => setSadhusCommentId(null)} />
      )}
    </>
  );
}
