import type { ReactNode } from "react";
import { type UseFormReturn, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { usePost } from "../../hooks/community/usePost";
import { useStanding } from "../../hooks/community/useStanding";
import { editOf, matchesPost, type PostDraft } from "../../services/community/postDraft";
import { Button } from "../common/Button";
import { Notice } from "../common/Notice";

/** What the writer should know before saving an edit of their post. */
export function EditNotices({ form }: { form: UseFormReturn<PostDraft> }): ReactNode {
  const { t } = useTranslation();
  const draft = useWatch({ control: form.control }) as PostDraft;
  const { data: post } = usePost(draft.id);
  const standing = useStanding();
  if (!post) return null;
  return (
    <>
      {post.editedAt !== draft.editedAt && !matchesPost(draft, post) && (
        <Notice
          icon="cellphone"
          title={t("postEditor.newerVersion")}
          message={post.title ? `${post.title}\n${post.body}` : post.body}
        >
          <Button
            size="small"
            label={t("postEditor.useNewer")}
            onPress={() => form.reset({ ...draft, ...editOf(post) })}
          />
          <Button
            size="small"
            variant="plain"
            label={t("postEditor.keepMine")}
            onPress={() => form.setValue("editedAt", post.editedAt)}
          />
        </Notice>
      )}
      {standing?.isHeldForReview && post.status === "visible" && (
        <Notice icon="clock-outline" variant="neutral" title={t("postEditor.editIsHeld")} />
      )}
    </>
  );
}
