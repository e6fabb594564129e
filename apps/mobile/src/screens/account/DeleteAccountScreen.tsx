import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AccountPage } from "../../components/account/AccountPage";
import { RequestProblem } from "../../components/account/RequestProblem";
import { Button } from "../../components/common/Button";
import { Notice } from "../../components/common/Notice";
import { useProfile } from "../../hooks/account/useProfile";
import { useServices } from "../../hooks/useServices";

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { account, overlays } = useServices();
  const email = useProfile()?.email ?? "";
  const deletion = useMutation({
    mutationFn: () => account.delete(),
    onSuccess: () => overlays.toast(t("deleteAccount.done")),
  });

  async function ask(): Promise<void> {
    const isConfirmed = await overlays.confirm({
      title: t("deleteAccount.question"),
      message: t("deleteAccount.cannotBeUndone"),
      confirmLabel: t("deleteAccount.confirm"),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  return (
    <AccountPage
      title={t("deleteAccount.title")}
      scene="moon"
      heading={t("deleteAccount.heading")}
      message={email}
    >
      <Notice
        icon="delete-outline"
        variant="danger"
        title={t("deleteAccount.goesTitle")}
        message={t("deleteAccount.goes")}
      />
      <Notice
        icon="forum-outline"
        variant="neutral"
        title={t("deleteAccount.staysTitle")}
        message={t("deleteAccount.stays")}
        className="mb-2"
      />
      <RequestProblem error={deletion.error} />
      <Button
        label={t("deleteAccount.action")}
        variant="danger"
        isBusy={deletion.isPending}
        onPress={() => void ask()}
      />
      <Button
        label={t("deleteAccount.keep")}
        variant="neutral"
        disabled={deletion.isPending}
        onPress={() => navigation.goBack()}
      />
    </AccountPage>
  );
}
