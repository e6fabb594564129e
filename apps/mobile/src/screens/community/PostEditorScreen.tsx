import type { StaticScreenProps } from "@react-navigation/native";
import { type Post, POST_BODY_LIMITS, POST_TITLE_LIMITS } from "@savana/core";
import { type ReactNode, useEffect, useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard, ScrollView } from "react-native";
import { Button } from "../../components/common/Button";
import { CompactView } from "../../components/common/CompactView";
import { IconButton } from "../../components/common/IconButton";
import { Notice } from "../../components/common/Notice";
import { OfflineBanner } from "../../components/common/OfflineBanner";
import { PageHeader } from "../../components/common/PageHeader";
import { Screen } from "../../components/common/Screen";
import { TextField } from "../../components/common/TextField";
import { EditNotices } from "../../components/community/EditNotices";
import { GuidelinesSheet } from "../../components/community/GuidelinesSheet";
import { SuspensionNotice } from "../../components/community/SuspensionNotice";
import { TalkLinkField } from "../../components/community/TalkLinkField";
import { useIsPostDraftKept } from "../../hooks/community/useDrafts";
import { usePostForm } from "../../hooks/community/usePostForm";
import { useCanRespond } from "../../hooks/community/useStanding";
import { useServices } from "../../hooks/useServices";
import type { PostDraft, Prefill, TalkLink } from "../../services/community/postDraft";
import type { Posts } from "../../services/community/posts";
import { notSentMessage } from "../../services/community/refusalMessage";

type PostEditorParams = Prefill & {
  /** The member's own post, to edit. */
  post?: Post;
  /** A waiting draft to go on with. */
  draftId?: string;
  /** What the talk picker came back with. */
  picked?: TalkLink;
};

function startingDraft(posts: Posts, { post, draftId, ...prefill }: PostEditorParams): PostDraft {
  if (post) return posts.draftOfEdit(post);
  return posts.waitingDrafts().find(({ id }) => id === draftId) ?? posts.draftFor(prefill);
}

export function PostEditorScreen({
  route: { params = {} },
}: StaticScreenProps<PostEditorParams | undefined>): ReactNode {
  const { t, i18n } = useTranslation();
  const { posts } = useServices().community;
  const [initial] = useState(() => startingDraft(posts, params));
  const { form, sending, discard, replaceEarlier } = usePostForm(initial);
  const { control, setValue, handleSubmit } = form;
  const isKept = useIsPostDraftKept(useWatch({ control, name: "id" }));
  const canSend = useCanRespond();

  useEffect(() => {
    if (params.picked) setValue("link", params.picked);
  }, [params.picked, setValue]);

  function send(draft: PostDraft): void {
    Keyboard.dismiss();
    sending.send(draft);
  }

  return (
    <Screen>
      <PageHeader title={t(initial.isEdit ? "postEditor.editTitle" : "postEditor.newTitle")}>
        {isKept && (
          <IconButton
            icon={initial.isEdit ? "undo" : "trash-can-outline"}
            tone="muted"
            label={t("postEditor.discardDraft")}
            disabled={sending.isSending}
            onPress={discard}
          />
        )}
      </PageHeader>
      {!sending.error && <OfflineBanner message={t("postEditor.draftKept")} />}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-gutter py-2"
      >
        <SuspensionNotice />
        {initial.isEdit && <EditNotices form={form} />}
        <TextField
          control={control}
          name="title"
          label={t("postEditor.title")}
          limits={POST_TITLE_LIMITS}
          readOnly={sending.isSending}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus("body")}
        />
        <TextField
          control={control}
          name="body"
          label={t("postEditor.body")}
          placeholder={t("postEditor.bodyPrompt")}
          limits={POST_BODY_LIMITS}
          readOnly={sending.isSending}
          multiline
          className="h-[26vh]"
        />
        <TalkLinkField control={control} />
      </ScrollView>
      <CompactView className="gap-2 px-gutter py-2">
        {sending.error && (
          <Notice
            variant="danger"
            icon="alert-circle-outline"
            title={t("community.notSent")}
            message={notSentMessage(sending.error, i18n)}
          >
            {replaceEarlier && (
              <Button
                size="small"
                variant="neutral"
                label={t("postEditor.replaceEarlier")}
                onPress={replaceEarlier}
              />
            )}
          </Notice>
        )}
        <Button
          label={t(initial.isEdit ? "common.save" : "postEditor.publish")}
          isBusy={sending.isSending}
          disabled={!canSend}
          onPress={handleSubmit(send)}
        />
      </CompactView>
      {sending.guidelines && <GuidelinesSheet {...sending.guidelines} />}
    </Screen>
  );
}
