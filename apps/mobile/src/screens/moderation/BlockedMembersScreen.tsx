import { type BlockedMember, blockedMemberPageSchema, formatDate } from "@savana/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../../components/common/EmptyState";
import { OfflineBanner } from "../../components/common/OfflineBanner";
import { PagedList } from "../../components/common/PagedList";
import { PageHeader } from "../../components/common/PageHeader";
import { Screen } from "../../components/common/Screen";
import { CardSkeleton } from "../../components/moderation/CardSkeleton";
import { MemberCard } from "../../components/moderation/MemberCard";
import { useAttempt } from "../../hooks/moderation/useAttempt";
import { useModerationList } from "../../hooks/moderation/useModerationList";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useLanguage } from "../../hooks/useLanguage";
import { useServices } from "../../hooks/useServices";
import { fetchBlocked } from "../../services/api/moderationApi";
import { authorName } from "../../services/community/authorName";
import { moderationKeys } from "../../services/moderation/queryKeys";

function BlockedCard({ member }: { member: BlockedMember }): ReactNode {
  const { t } = useTranslation();
  const { blocks } = useServices().community.moderation;
  const language = useLanguage();
  const isOnline = useIsOnline();
  const attempt = useAttempt();
  const name = authorName(member, t);
  const unblock = (): void =>
    void attempt({
      question: { title: t("blocks.unblockQuestion", { name }), confirmLabel: t("blocks.unblock") },
      work: () => blocks.remove(member.id),
      doneMessage: t("blocks.unblocked", { name }),
    });
  return (
    <MemberCard
      member={member}
      detail={t("blocks.since", { date: formatDate(member.blockedAt, language) })}
      action={{
        label: t("blocks.unblock"),
        spokenLabel: `${t("blocks.unblock")}: ${name}`,
        disabled: !isOnline,
        onPress: unblock,
      }}
    />
  );
}

export function BlockedMembersScreen(): ReactNode {
  const { t } = useTranslation();
  const list = useModerationList(moderationKeys.blocked, blockedMemberPageSchema, fetchBlocked);
  return (
    <Screen background="grouped">
      <PageHeader title={t("account.blockedMembers")} />
      <OfflineBanner message={t("moderation.offline")} />
      <PagedList
        list={list}
        skeleton={<CardSkeleton />}
        empty={
          <EmptyState scene="bodhi" title={t("blocks.empty")} message={t("blocks.emptyHint")} />
        }
        keyExtractor={(member) => member.id}
        renderItem={({ item }) => <BlockedCard member={item} />}
      />
    </Screen>
  );
}
