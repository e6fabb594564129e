import { zodResolver } from "@hookform/resolvers/zod";
import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native";
import { type ReportForm, reportFormSchema, type Target } from "@savana/core";
import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";
import { type Control, useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { useProfile } from "../account/useProfile";
import { useServices } from "../useServices";

interface Reporting {
  control: Control<ReportForm>;
  send(): Promise<void>;
  isSending: boolean;
  error: Error | null;
}

/** Closes its screen once the report is sent, and asks before a typed note is thrown away. */
export function useReportForm(target: Target): Reporting {
  const { t } = useTranslation();
  const { community, overlays } = useServices();
  const navigation = useNavigation();
  const { control, handleSubmit } = useForm<ReportForm>({
    resolver: zodResolver(reportFormSchema),
    defaultValues: { note: "" },
  });
  const { mutate, isPending, isSuccess, error } = useMutation({
    mutationFn: (form: ReportForm) => community.moderation.report({ ...target, ...form }),
    onSuccess: () => overlays.toast(t("report.sent")),
  });

  async function leaveIfSure(leaving: NavigationAction): Promise<void> {
    const isSure = await overlays.confirm({
      title: t("report.discardQuestion"),
      confirmLabel: t("postEditor.discard"),
      isDestructive: true,
    });
    if (isSure) navigation.dispatch(leaving);
  }

  const hasNote = Boolean(useWatch({ control, name: "note" })?.trim());
  const isOver = useProfile() === null || isSuccess;
  usePreventRemove(hasNote && !isOver, ({ data }) => void leaveIfSure(data.action));
  useEffect(() => {
    if (isOver) navigation.goBack();
  }, [isOver, navigation]);

  const submit = handleSubmit(
    (form) => mutate(form),
    // With large text, the message under the reasons may be off the screen.
    ({ reason }) => reason && overlays.toast(t("report.chooseReason")),
  );
  function send(): Promise<void> {
    Keyboard.dismiss();
    return submit();
  }
  return { control, send, isSending: isPending, error };
}
