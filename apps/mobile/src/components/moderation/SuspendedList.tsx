import { type SuspendedMember, suspendedMemberPageSchema } from "@savana/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useCanRespond } from "../../hooks/community/useStanding";
import { useModerationList } from "../../hooks/moderation/useModerationList";
import { useLiftSuspension } from "../../hooks/moderation/useModeratorActions";
import { useLanguage } from "../../hooks/useLanguage";
import { fetchSuspended } from "../../services/api/moderationApi";
import { authorName } from "../../services/community/authorName";
import { moderationKeys } from "../../services/moderation/queryKeys";
import { suspensionWording } from "../../services/moderation/suspensions";
import { PagedList } from "../common/PagedList";
import { CardSkeleton } from "./CardSkeleton";
import { EmptyList } from "./EmptyList";
import { MemberCard } from "./MemberCard";

function SuspendedCard({ member }: { member: SuspendedMember }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const canAct = useCanRespond();
  const liftSuspension = useLiftSuspension();
  return (
    <MemberCard
      member={member}
      detail={suspensionWording(member.suspendedUntil, language, t)}
      action={{
        label: t("suspensions.lift"),
        spokenLabel: `${t("suspensions.lift")}: ${authorName(member, t)}`,
        disabled: !canAct,
        onPress: () => liftSuspension(member),
      }}
    />
  );
}

export function SuspendedList(): ReactNode {
  const list = useModerationList(
    moderationKeys.suspended,
    suspendedMemberPageSchema,
    fetchSuspended,
  );
  return (
    <PagedList
      list={list}
      skeleton={<CardSkeleton />}
      empty={<EmptyList name="suspended" />}
      keyExtractor={(member) => member.id}
      renderItem={({ item }) => <SuspendedCard member={item} />}
    />
  );
}
