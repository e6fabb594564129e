import {
  type Comment,
  COMMENT_LIMITS,
  type ContentSummary,
  countCharacters,
  formatClock,
  type Post,
} from "@savana/core";
import type { ReactNode, Ref } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, type TextInput, useWindowDimensions, View } from "react-native";
import { MOST_PROMPT_GROWTH } from "../../constants/typography";
import { useComposer } from "../../hooks/community/useComposer";
import { useSuspendedUntil } from "../../hooks/community/useStanding";
import { usePosition } from "../../hooks/player/usePlayer";
import { useColors } from "../../hooks/useTheme";
import { CompactView } from "../common/CompactView";
import { IconButton } from "../common/IconButton";
import { Input } from "../common/Input";
import { Pill } from "../common/Pill";
import { Text } from "../common/Text";
import { ComposerSubject } from "./ComposerSubject";
import { GuidelinesSheet } from "./GuidelinesSheet";

const COUNTER_SHOWN_FROM = COMMENT_LIMITS.max * 0.8;
const LINE_HEIGHT = 24;
const PADDING = 12;

/** Offers the position that the member has reached in the post's talk. */
function AddMoment({
  talk,
  onAdd,
}: {
  talk: ContentSummary;
  onAdd(time: string): void;
}): ReactNode {
  const { t } = useTranslation();
  const positionSec = usePosition(talk);
  if (positionSec < 1) return null;
  const time = formatClock(positionSec);
  return (
    <Pill
      role="button"
      icon="clock-plus-outline"
      label={t("comments.addMoment", { time })}
      onPress={() => onAdd(time)}
      className="-my-1 self-start"
    />
  );
}

interface ComposerProps {
  post: Post;
  inputRef: Ref<TextInput>;
  onSent(comment: Comment): void;
}

export function Composer({ post, inputRef, onSent }: ComposerProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { draft, problem, isSending, guidelines, ...composer } = useComposer(post.id, onSent);
  const isSuspended = useSuspendedUntil() !== null;
  const body = draft?.body ?? "";
  const length = countCharacters(body);
  const promptScale = Math.min(useWindowDimensions().fontScale, MOST_PROMPT_GROWTH);
  const oneLineHeight = LINE_HEIGHT * promptScale + 2 * PADDING;

  return (
    <CompactView className="gap-2 border-t border-control px-4 py-2.5">
      {draft && <ComposerSubject draft={draft} />}
      {problem !== undefined && (
        <Text role="alert" variant="secondary" tone="danger" className="px-1">
          {problem}
        </Text>
      )}
      {post.linkedItem && !isSuspended && !isSending && (
        <AddMoment
          talk={post.linkedItem}
          onAdd={(time) => composer.write(`${body.trimEnd()} ${time} `.trimStart())}
        />
      )}
      <View className="flex-row items-end gap-2.5">
        <Input
          ref={inputRef}
          multiline
          aria-label={t("comments.prompt")}
          placeholder={t(isSuspended ? "community.suspended" : "comments.prompt")}
          maxFontSizeMultiplier={body ? undefined : MOST_PROMPT_GROWTH}
          value={body}
          readOnly={isSending || (isSuspended && !draft)}
          onChangeText={composer.write}
          className="max-h-32 min-h-target min-w-0 flex-1 rounded-[24px] bg-control px-4"
          style={{ paddingVertical: PADDING, height: body ? undefined : oneLineHeight }}
        />
        {isSending ? (
          <View className="h-target w-target items-center justify-center rounded-full bg-accent">
            <ActivityIndicator color={colors.onAccent} accessibilityLabel={t("comments.sending")} />
          </View>
        ) : (
          <IconButton
            variant="primary"
            icon={draft?.isEdit ? "check" : "send"}
            iconSize={22}
            label={t(draft?.isEdit ? "common.save" : "comments.send")}
            disabled={!composer.canSend}
            onPress={composer.send}
          />
        )}
      </View>
      {length >= COUNTER_SHOWN_FROM && (
        <Text variant="caption" tone="muted" className="px-4">
          {`${length} / ${COMMENT_LIMITS.max}`}
        </Text>
      )}
      {guidelines && <GuidelinesSheet {...guidelines} />}
    </CompactView>
  );
}
