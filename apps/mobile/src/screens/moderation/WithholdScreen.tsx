import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import type { DecisionReason } from "@savana/core";
import { useMutation } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { OfflineBanner } from "../../components/common/OfflineBanner";
import { PageHeader } from "../../components/common/PageHeader";
import { Screen } from "../../components/common/Screen";
import { Text } from "../../components/common/Text";
import { DecisionReasons } from "../../components/moderation/DecisionReasons";
import { FormFooter } from "../../components/moderation/FormFooter";
import { useServices } from "../../hooks/useServices";
import { refusalMessage } from "../../services/community/refusalMessage";
import type { SeenItem } from "../../services/moderation/decisions";

type WithholdParams = { action: "hide" | "remove"; item: SeenItem };

/** Asks for the reason, and then hides or removes a post or a comment. */
export function WithholdScreen({ route }: StaticScreenProps<WithholdParams>): ReactNode {
  const { action, item } = route.params;
  const { t, i18n } = useTranslation();
  const { community, overlays } = useServices();
  const navigation = useNavigation();
  const [reason, setReason] = useState<DecisionReason>();
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => community.moderation.decisions.make(action, item, reason),
    onSuccess: () => overlays.toast(t(`moderation.done.${action}`)),
  });

  function decide(): void {
    if (reason) mutate(undefined, { onSuccess: () => navigation.goBack() });
    else overlays.toast(t("report.chooseReason"));
  }

  return (
    <Screen>
      <PageHeader title={t(`moderation.${action}Question.${item.targetType}`)} />
      <OfflineBanner message={t("moderation.sendLater")} />
      <ScrollView contentContainerClassName="gap-4 px-gutter py-2">
        <Text tone="muted">{t(`moderation.${action}Hint`)}</Text>
        <DecisionReasons selected={reason} onSelect={setReason} />
      </ScrollView>
      <FormFooter
        label={t(`moderation.actions.${action}`)}
        variant={action === "remove" ? "danger" : "primary"}
        problem={error && refusalMessage(error, i18n)}
        isBusy={isPending}
        onPress={decide}
      />
    </Screen>
  );
}
