import {
  countCharacters,
  EXCERPT_LENGTH,
  type InboxDecision,
  type InboxEntry,
  type Target,
} from "@savana/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ACTION_ICONS } from "../../constants/moderationIcons";
import { useOpenTarget } from "../../hooks/moderation/useOpenTarget";
import { inboxHeadline } from "../../services/inbox/inboxWording";
import { Badge } from "../common/Badge";
import { RoundIcon } from "../common/RoundIcon";
import { Text } from "../common/Text";
import { Avatar } from "../community/Avatar";
import { EventRow } from "./EventRow";

function EntryPicture({ entry: { kind, comment } }: { entry: InboxEntry }): ReactNode {
  if (kind === "comment" || kind === "reply") return comment && <Avatar author={comment.author} />;
  return <RoundIcon name={ACTION_ICONS[kind]} />;
}

/** A word that was cut is dropped, because a Sinhala letter without its sign reads as another. */
function quoted(excerpt: string): string {
  const isWhole = countCharacters(excerpt) < EXCERPT_LENGTH;
  return isWhole ? `“${excerpt}”` : `“${excerpt.replace(/\s\S*$/, "")}…”`;
}

function DecisionLines({ decision: { reason, target } }: { decision: InboxDecision }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {reason && (
        <Text>{t("moderation.because", { reason: t(`moderation.reasons.${reason}`) })}</Text>
      )}
      {target && (
        <Text variant="secondary" tone="muted" numberOfLines={3}>
          {quoted(target.excerpt)}
        </Text>
      )}
    </>
  );
}

function targetOf({ postId, comment, commentCount, decision, isRead }: InboxEntry): Target | null {
  // A discussion opens by itself at the first of its new comments.
  if (postId && commentCount > 1 && !isRead) return { targetType: "post", targetId: postId };
  if (comment) return { targetType: "comment", targetId: comment.id };
  return decision?.target?.canOpen ? decision.target : null;
}

export function InboxRow({ entry }: { entry: InboxEntry }): ReactNode {
  const { t } = useTranslation();
  const openTarget = useOpenTarget();
  const { comment, decision, postId, postText } = entry;
  const target = targetOf(entry);
  return (
    <EventRow
      picture={<EntryPicture entry={entry} />}
      headline={inboxHeadline(entry, t)}
      badge={comment?.author.isMonastery && <Badge label={t("community.monastery")} />}
      createdAt={entry.createdAt}
      isNew={!entry.isRead}
      onPress={target && postId ? () => openTarget({ ...target, postId }) : undefined}
    >
      {comment && (
        <>
          <Text numberOfLines={3}>{comment.body}</Text>
          <Text variant="secondary" tone="muted" numberOfLines={1}>{`“${postText}”`}</Text>
        </>
      )}
      {decision && <DecisionLines decision={decision} />}
    </EventRow>
  );
}
