import { type Comment, COMMENT_LIMITS, commentFormSchema, toFieldProblem } from "@savana/core";
import type { i18n as I18n } from "i18next";
import { useTranslation } from "react-i18next";
import { hasStatus } from "../../services/api/apiError";
import type { CommentDraft } from "../../services/community/comments";
import { notSentMessage } from "../../services/community/refusalMessage";
import { useServices } from "../useServices";
import { useCommentDraft } from "./useDrafts";
import { type Sending, useSending } from "./useSending";
import { useCanRespond } from "./useStanding";

interface Composer extends Pick<Sending<CommentDraft>, "isSending" | "guidelines"> {
  draft: CommentDraft | undefined;
  /** What is wrong with the words, or why they were not sent. */
  problem: string | undefined;
  canSend: boolean;
  write(body: string): void;
  send(): void;
}

function problemOf(draft: CommentDraft, error: Error | null, i18n: I18n): string | undefined {
  const issue = commentFormSchema.safeParse(draft).error?.issues[0]?.message;
  const fault = issue ?? (hasStatus(error, 422) ? error.fields?.body : undefined);
  if (fault === "required") return undefined;
  if (fault) return i18n.t(`fields.${toFieldProblem(fault)}`, { ...COMMENT_LIMITS });
  if (!error) return undefined;
  if (draft.answering && hasStatus(error, 404)) return i18n.t("comments.answeredGone");
  return `${i18n.t("community.notSent")} ${notSentMessage(error, i18n)}`;
}

export function useComposer(postId: string, onSent: (comment: Comment) => void): Composer {
  const { i18n } = useTranslation();
  const { comments } = useServices().community;
  const draft = useCommentDraft(postId);
  const { send, isSending, guidelines, error, clearError } = useSending({
    deliver: (finished: CommentDraft) => comments.send(finished),
    onSuccess: onSent,
  });
  return {
    draft,
    isSending,
    guidelines,
    problem: draft && problemOf(draft, error, i18n),
    canSend: useCanRespond() && commentFormSchema.safeParse(draft).success,
    send: () => draft && send(draft),
    write(body) {
      clearError();
      comments.write(postId, body);
    },
  };
}
