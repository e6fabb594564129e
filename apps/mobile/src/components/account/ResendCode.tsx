import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useSecondsUntil } from "../../hooks/account/useSecondsUntil";
import { useServices } from "../../hooks/useServices";
import type { SentCode } from "../../services/account/codeRequests";
import { Button } from "../common/Button";
import { Text } from "../common/Text";
import { RequestProblem } from "./RequestProblem";

const WAIT_MS = 60_000;

/** Counts down from the last mail, then offers another. */
export function ResendCode({ first }: { first: SentCode }): ReactNode {
  const { t } = useTranslation();
  const { account, overlays } = useServices();
  const request = useMutation({
    mutationFn: () => account.codes.send(first.email),
    onSuccess: () => overlays.toast(t("signIn.sentAgain")),
  });
  const secondsLeft = useSecondsUntil((request.data ?? first).sentAtMs + WAIT_MS);

  if (secondsLeft > 0) {
    return (
      <Text variant="secondary" tone="muted" className="pt-2 text-center">
        {t("signIn.resendIn", { count: secondsLeft })}
      </Text>
    );
  }
  return (
    <>
      <Text variant="secondary" tone="muted" className="pt-2 text-center">
        {t("signIn.noMail")}
      </Text>
      <RequestProblem error={request.error} />
      <Button
        label={t("signIn.resend")}
        variant="soft"
        size="small"
        isBusy={request.isPending}
        onPress={() => request.mutate()}
      />
    </>
  );
}
