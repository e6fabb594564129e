import type { ModerationItem } from "@savana/core";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Badge } from "../common/Badge";
import { Card } from "../common/Card";
import { IconButton } from "../common/IconButton";
import { Notice } from "../common/Notice";
import { AuthorLine } from "../community/AuthorLine";
import { AuthorRecordLines } from "./AuthorRecordLines";
import { DecisionButtons } from "./DecisionButtons";
import { ItemMenu } from "./ItemMenu";
import { ItemText } from "./ItemText";
import { Reports } from "./Reports";

/** Null if it is not waiting. */
function whyWaiting(
  item: ModerationItem,
): "pending" | "reported" | "hidden" | "edited" | "deleted" | null {
  if (item.waitingSince === null) return null;
  if (item.status === "pending" || item.status === "deleted") return item.status;
  if (item.status === "visible") return "reported";
  return item.openReportCount > 0 ? "hidden" : "edited";
}

function Badges({ item }: { item: ModerationItem }): ReactNode {
  const { t } = useTranslation();
  const reason = whyWaiting(item);
  return (
    <View className="flex-row flex-wrap gap-1.5">
      <Badge
        variant="neutral"
        label={t(item.targetType === "post" ? "community.reflection" : "comments.comment")}
      />
      {reason && (
        <Badge
          variant={item.openReportCount > 0 ? "danger" : "accent"}
          label={t(`moderation.whyWaiting.${reason}`)}
        />
      )}
      {item.targetType === "comment" && item.postStatus !== "visible" && (
        <Badge variant="neutral" label={t(`moderation.postStatus.${item.postStatus}`)} />
      )}
    </View>
  );
}

interface ItemCardProps {
  item: ModerationItem;
  /** It then says what was decided, in place of its buttons. */
  isJustDecided: boolean;
}

/** All that a moderator needs in order to decide about a post or a comment. */
export function ItemCard({ item, isJustDecided }: ItemCardProps): ReactNode {
  const { t } = useTranslation();
  // The menu holds its own item, because the list may give this row to another.
  const [menuItem, setMenuItem] = useState<ModerationItem | null>(null);
  return (
    <Card role="article" className="mx-gutter mt-3 gap-2.5 p-4">
      <Badges item={item} />
      <View>
        <AuthorLine author={item.author} createdAt={item.createdAt} editedAt={item.editedAt}>
          <IconButton
            label={t("common.more")}
            onPress={() => setMenuItem(item)}
            icon="dots-horizontal"
            iconSize={22}
            tone="muted"
          />
        </AuthorLine>
        {item.authorRecord && <AuthorRecordLines record={item.authorRecord} />}
      </View>
      <ItemText item={item} />
      <Reports item={item} />
      {isJustDecided && item.status !== "pending" ? (
        <Notice icon="check" variant="neutral" title={t(`moderation.outcome.${item.status}`)} />
      ) : (
        <DecisionButtons item={item} />
      )}
      {menuItem && <ItemMenu item={menuItem} onClose={() => setMenuItem(null)} />}
    </Card>
  );
}
