import { type HistoryEntry, historyPageSchema } from "@savana/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ACTION_ICONS } from "../../constants/moderationIcons";
import { useModerationList } from "../../hooks/moderation/useModerationList";
import { useOpenTarget } from "../../hooks/moderation/useOpenTarget";
import { useLanguage } from "../../hooks/useLanguage";
import { fetchHistory } from "../../services/api/moderationApi";
import { authorName } from "../../services/community/authorName";
import { moderationKeys } from "../../services/moderation/queryKeys";
import { suspensionWording } from "../../services/moderation/suspensions";
import { PagedList } from "../common/PagedList";
import { RoundIcon } from "../common/RoundIcon";
import { Text } from "../common/Text";
import { EventRow } from "../inbox/EventRow";
import { CardSkeleton } from "./CardSkeleton";
import { EmptyList } from "./EmptyList";
import { Quotation } from "./Quotation";

function HistoryRow({ entry }: { entry: HistoryEntry }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const openTarget = useOpenTarget();
  const { action, reason, moderator, target, suspendedUntil } = entry;
  const name = authorName(entry.member, t);
  return (
    <EventRow
      picture={<RoundIcon name={ACTION_ICONS[action]} />}
      headline={t(`moderation.history.${action}`, {
        name: moderator ? authorName(moderator, t) : "",
      })}
      createdAt={entry.createdAt}
      onPress={target?.text ? () => openTarget(target) : undefined}
    >
      {reason && <Text variant="secondary">{t(`moderation.reasons.${reason}`)}</Text>}
      {target ? (
        <Quotation
          label={t(`moderation.writtenBy.${target.targetType}`, { name })}
          text={target.text ?? t("moderation.deleted")}
          lines={2}
        />
      ) : (
        <Quotation
          label={name}
          text={
            suspendedUntil ? suspensionWording(suspendedUntil, language, t) : t("suspensions.over")
          }
        />
      )}
    </EventRow>
  );
}

export function HistoryList(): ReactNode {
  const list = useModerationList(moderationKeys.history, historyPageSchema, fetchHistory);
  return (
    <PagedList
      list={list}
      skeleton={<CardSkeleton />}
      empty={<EmptyList name="history" />}
      keyExtractor={(entry) => String(entry.id)}
      renderItem={({ item }) => <HistoryRow entry={item} />}
    />
  );
}
