import { useNavigation } from "@react-navigation/native";
import type { InboxEntry } from "@savana/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ACTION_ICONS } from "../../constants/moderationIcons";
import { authorName } from "../../services/community/authorName";
import { Badge } from "../common/Badge";
import { RoundIcon } from "../common/RoundIcon";
import { Text } from "../common/Text";
import { Avatar } from "../community/Avatar";
import { EventRow } from "./EventRow";

function EntryPicture({ entry: { kind, comment } }: { entry: InboxEntry }): ReactNode {
  if (kind === "comment" || kind === "reply") return comment && <Avatar author={comment.author} />;
  return <RoundIcon name={ACTION_ICONS[kind]} />;
}

export function InboxRow({ entry }: { entry: InboxEntry }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { kind, comment, postId, postStatus, postText } = entry;
  const open = (): void => navigation.navigate("Post", { postId, commentId: comment?.id });
  const isWithheld = postStatus === "hidden" || postStatus === "removed";
  return (
    <EventRow
      picture={<EntryPicture entry={entry} />}
      headline={t(`inbox.kinds.${kind}`, { name: comment ? authorName(comment.author, t) : "" })}
      badge={comment?.author.isMonastery && <Badge label={t("community.monastery")} />}
      createdAt={entry.createdAt}
      isNew={!entry.isRead}
      onPress={postStatus === "removed" ? undefined : open}
    >
      {comment && <Text numberOfLines={3}>{comment.body}</Text>}
      <Text variant="secondary" tone="muted" numberOfLines={comment ? 1 : 2}>
        {isWithheld ? t(`inbox.withheld.${postStatus}`) : `“${postText}”`}
      </Text>
    </EventRow>
  );
}
