import { zodResolver } from "@hookform/resolvers/zod";
import { StackActions, useNavigation } from "@react-navigation/native";
import type { Post } from "@savana/core";
import { useEffect } from "react";
import { useForm, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { hasCode, hasStatus } from "../../services/api/apiError";
import { EarlierTryError } from "../../services/community/drafts";
import { finishedPostSchema, type PostDraft } from "../../services/community/postDraft";
import { useServices } from "../useServices";
import { type Sending, useSending } from "./useSending";

interface PostForm {
  form: UseFormReturn<PostDraft>;
  sending: Sending<PostDraft>;
  discard(): Promise<void>;
  /** Given when an earlier try turns out to have arrived. It sends the draft as an edit of that. */
  replaceEarlier: (() => void) | undefined;
}

/** The post editor's form. Every change is kept as a draft, so leaving it asks no question. */
export function usePostForm(initial: PostDraft): PostForm {
  const { t } = useTranslation();
  const { community, news, overlays } = useServices();
  const navigation = useNavigation();
  const form = useForm({ defaultValues: initial, resolver: zodResolver(finishedPostSchema) });
  const { subscribe } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => community.posts.keep(values),
      }),
    [community, subscribe],
  );

  function onSuccess(post: Post): void {
    if (!initial.isEdit) void news.offerReplies();
    // A held post is not in the feed, so its writer is shown where it is and why.
    if (!initial.isEdit && post.status === "pending") {
      return navigation.dispatch(StackActions.replace("Post", { postId: post.id }));
    }
    const done = t(initial.isEdit ? "postEditor.saved" : "postEditor.published");
    overlays.toast(post.status === "visible" ? done : t("postEditor.savedForReview"));
    navigation.goBack();
  }

  function onError(error: Error): void {
    if (error instanceof EarlierTryError) form.setValue("id", error.newId);
    if (hasCode(error, "text_changed")) community.cache.refreshPost(initial.id);
    const fields = (hasStatus(error, 422) && error.fields) || {};
    for (const name of ["title", "body"] as const) {
      if (fields[name]) form.setError(name, { message: fields[name] });
    }
    if (fields.linkedItemId || fields.linkedPositionSec) form.setError("link", { type: "gone" });
  }

  async function discard(): Promise<void> {
    const isConfirmed = await overlays.confirm({
      title: t(initial.isEdit ? "postEditor.discardChanges" : "postEditor.discardQuestion"),
      confirmLabel: t("postEditor.discard"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    community.posts.drafts.discard(form.getValues("id"));
    navigation.goBack();
  }

  const deliver = (draft: PostDraft): Promise<Post> => community.posts.send(draft);
  const sending = useSending({ deliver, onSuccess, onError });

  const earlier = sending.error instanceof EarlierTryError ? sending.error.earlier : null;
  const replaceEarlier = earlier
    ? form.handleSubmit((draft) => {
        const edit = { ...draft, id: earlier.id, editedAt: earlier.editedAt, isEdit: true };
        form.reset(edit);
        community.posts.drafts.discard(draft.id);
        sending.send(edit);
      })
    : undefined;
  return { form, discard, sending, replaceEarlier };
}
