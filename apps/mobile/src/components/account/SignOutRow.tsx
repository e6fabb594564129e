import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { useColors } from "../../hooks/useTheme";
import { useUnsynced } from "../../hooks/account/useUnsynced";
import { useServices } from "../../hooks/useServices";
import { errorMessage } from "../../i18n/errorMessage";
import { ListRow } from "../common/ListRow";

export function SignOutRow(): ReactNode {
  const colors = useColors();
  const { t, i18n } = useTranslation();
  const { account, overlays } = useServices();
  const { waitingNotes, waitingOthers } = useUnsynced();
  const signingOut = useMutation({
    mutationFn: () => account.signOut(),
    onError: (error) => overlays.toast(errorMessage(error, i18n)),
  });

  async function ask(): Promise<void> {
    const isWaiting = waitingNotes + waitingOthers > 0;
    const isConfirmed = await overlays.confirm({
      title: t("account.signOutQuestion"),
      message: t(isWaiting ? "account.signOutWaiting" : "account.signOutMessage"),
      confirmLabel: t("account.signOut"),
    });
    if (isConfirmed) signingOut.mutate();
  }

  return (
    <ListRow
      icon="logout"
      label={t("account.signOut")}
      disabled={signingOut.isPending}
      trailing={signingOut.isPending ? <ActivityIndicator color={colors.progress} /> : null}
      onPress={() => void ask()}
    />
  );
}
