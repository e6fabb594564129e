import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import {
  type DecisionReason,
  type Member,
  type NewSuspension,
  SUSPENSION_DAYS,
  type Target,
} from "@savana/core";
import { useMutation } from "@tanstack/react-query";
import type { i18n as I18n } from "i18next";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { Choice } from "../../components/common/Choice";
import { OfflineBanner } from "../../components/common/OfflineBanner";
import { PageHeader } from "../../components/common/PageHeader";
import { Screen } from "../../components/common/Screen";
import { Text } from "../../components/common/Text";
import { Avatar } from "../../components/community/Avatar";
import { DecisionReasons } from "../../components/moderation/DecisionReasons";
import { FormFooter } from "../../components/moderation/FormFooter";
import { useServices } from "../../hooks/useServices";
import { hasStatus } from "../../services/api/apiError";
import { authorName } from "../../services/community/authorName";
import { refusalMessage } from "../../services/community/refusalMessage";

function problemOf(error: Error, i18n: I18n): string {
  const isOutranked = hasStatus(error, 403) && error.code === "forbidden";
  return isOutranked ? i18n.t("suspensions.outranked") : refusalMessage(error, i18n);
}

export function SuspendScreen({
  route,
}: StaticScreenProps<{ member: Member; target: Target }>): ReactNode {
  const { member, target } = route.params;
  const { t, i18n } = useTranslation();
  const { community, overlays } = useServices();
  const navigation = useNavigation();
  const [days, setDays] = useState<NewSuspension["days"]>(SUSPENSION_DAYS[0]);
  const [reason, setReason] = useState<DecisionReason>();
  const { mutate, isPending, error } = useMutation({
    mutationFn: (suspension: NewSuspension) => community.moderation.suspensions.begin(suspension),
    onSuccess: () => overlays.toast(t("suspensions.begun", { name: authorName(member, t) })),
  });

  function suspend(): void {
    if (!reason) return overlays.toast(t("report.chooseReason"));
    mutate({ userId: member.id, days, reason, target }, { onSuccess: () => navigation.goBack() });
  }

  return (
    <Screen>
      <PageHeader title={t("suspensions.title")} />
      <OfflineBanner message={t("moderation.sendLater")} />
      <ScrollView contentContainerClassName="gap-4 px-gutter py-2">
        <View className="flex-row items-center gap-3">
          <Avatar author={member} />
          <Text variant="heading" className="flex-1">
            {authorName(member, t)}
          </Text>
        </View>
        <View role="radiogroup" aria-label={t("suspensions.length")} className="gap-2">
          <Text strong>{t("suspensions.length")}</Text>
          {SUSPENSION_DAYS.map((count) => (
            <Choice
              key={String(count)}
              label={count ? t("suspensions.days", { count }) : t("suspensions.permanently")}
              isSelected={count === days}
              onPress={() => setDays(count)}
            />
          ))}
        </View>
        <DecisionReasons selected={reason} onSelect={setReason} />
        <Text tone="muted">{t("suspensions.explanation")}</Text>
      </ScrollView>
      <FormFooter
        label={t("suspensions.suspend")}
        variant="danger"
        problem={error && problemOf(error, i18n)}
        isBusy={isPending}
        onPress={suspend}
      />
    </Screen>
  );
}
