import { CODE_LENGTH } from "@savana/core";
import { useMutation } from "@tanstack/react-query";
import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import type { OtpInputRef } from "react-native-otp-entry";
import { useServices } from "../../hooks/useServices";
import type { SentCode } from "../../services/account/codeRequests";
import { hasStatus } from "../../services/api/apiError";
import { Button } from "../common/Button";
import { AccountPage } from "./AccountPage";
import { CodeBoxes } from "./CodeBoxes";
import { RequestProblem } from "./RequestProblem";
import { ResendCode } from "./ResendCode";

interface CodeStepProps {
  sent: SentCode;
  onChangeAddress(): void;
  onSignedIn(result: { isNewAccount: boolean }): void;
}

export function CodeStep({ sent, onChangeAddress, onSignedIn }: CodeStepProps): ReactNode {
  const { t } = useTranslation();
  const { account } = useServices();
  const { email } = sent;
  const boxes = useRef<OtpInputRef>(null);
  const [typed, setTyped] = useState("");
  const attempt = useMutation({ mutationFn: (code: string) => account.signIn({ email, code }) });

  /** A wrong code is cleared for the next try. After any other failure it may still be right. */
  function enter(code: string): void {
    setTyped(code);
    if (code.length < CODE_LENGTH || attempt.isPending) return;
    attempt.mutate(code, {
      onSuccess: onSignedIn,
      onError: (error) => hasStatus(error, 401) && boxes.current?.setValue(""),
    });
  }

  return (
    <AccountPage
      title={t("account.signIn")}
      scene="lotus"
      heading={t("signIn.codeHeading")}
      message={t("signIn.codeMessage", { email })}
    >
      <CodeBoxes ref={boxes} isWrong={hasStatus(attempt.error, 401) && !typed} onChange={enter} />
      <RequestProblem error={attempt.error} />
      <Button
        label={t("common.continue")}
        disabled={typed.length < CODE_LENGTH}
        isBusy={attempt.isPending}
        onPress={() => enter(typed)}
      />
      <ResendCode first={sent} />
      <Button
        label={t("signIn.changeAddress")}
        variant="plain"
        size="small"
        disabled={attempt.isPending}
        onPress={onChangeAddress}
      />
    </AccountPage>
  );
}
