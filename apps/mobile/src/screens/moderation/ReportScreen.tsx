import type { StaticScreenProps } from "@react-navigation/native";
import { REPORT_NOTE_LIMITS, type Target } from "@savana/core";
import { type ReactNode, useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { OfflineBanner } from "../../components/common/OfflineBanner";
import { PageHeader } from "../../components/common/PageHeader";
import { Screen } from "../../components/common/Screen";
import { Text } from "../../components/common/Text";
import { TextField } from "../../components/common/TextField";
import { FormFooter } from "../../components/moderation/FormFooter";
import { ReasonField } from "../../components/moderation/ReasonField";
import { useReportForm } from "../../hooks/moderation/useReportForm";
import { useOnShrink } from "../../hooks/useOnShrink";
import { refusalMessage } from "../../services/community/refusalMessage";

export function ReportScreen({ route: { params } }: StaticScreenProps<Target>): ReactNode {
  const { t, i18n } = useTranslation();
  const { control, send, isSending, error } = useReportForm(params);
  const scroller = useRef<ScrollView>(null);
  const question = t(`report.question.${params.targetType}`);

  // The note is the last field, so it would be the first to go when the keyboard takes room.
  const keepNoteInView = useOnShrink(() => scroller.current?.scrollToEnd());

  return (
    <Screen>
      <PageHeader title={t("community.report")} />
      {!error && <OfflineBanner message={t("moderation.sendLater")} />}
      <ScrollView
        ref={scroller}
        onLayout={keepNoteInView}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-4 px-gutter py-2"
      >
        <View className="gap-1">
          <Text variant="heading">{question}</Text>
          <Text tone="muted">{t("report.privacy")}</Text>
        </View>
        <ReasonField control={control} label={question} />
        <TextField
          control={control}
          name="note"
          label={t("report.note")}
          limits={REPORT_NOTE_LIMITS}
          readOnly={isSending}
          multiline
          className="h-28"
        />
      </ScrollView>
      <FormFooter
        label={t("report.send")}
        problem={error && refusalMessage(error, i18n)}
        isBusy={isSending}
        onPress={send}
      />
    </Screen>
  );
}
