import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { AddressStep } from "../../components/account/AddressStep";
import { CodeStep } from "../../components/account/CodeStep";
import { NameStep } from "../../components/account/NameStep";
import { Button } from "../../components/common/Button";
import { useServices } from "../../hooks/useServices";
import type { SentCode } from "../../services/account/codeRequests";

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { account, owner, settings } = useServices();
  const [sent, setSent] = useState(account.codes.pending.get());
  const [step, setStep] = useState<"address" | "code" | "name">(sent ? "code" : "address");

  // However the screen is left: going back from the name is still a sign-in.
  useEffect(() => () => account.releaseHeldAction(), [account]);

  function changeAddress(): void {
    account.codes.pending.set(null);
    setStep("address");
  }

  // Back from the code leads to the address, which is slow to type again.
  usePreventRemove(step === "code", ({ data }) =>
    owner.isGuest ? changeAddress() : navigation.dispatch(data.action),
  );

  function close(): void {
    if (settings.getState().hasOnboarded) navigation.goBack();
    else settings.setState({ hasOnboarded: true });
  }

  function askForCode(sentCode: SentCode): void {
    setSent(sentCode);
    setStep("code");
  }

  if (step === "name") {
    return (
      <NameStep initialName="" onSaved={close}>
        <Button label={t("account.nameLater")} variant="plain" size="small" onPress={close} />
      </NameStep>
    );
  }
  if (step === "code" && sent) {
    return (
      <CodeStep
        sent={sent}
        onChangeAddress={changeAddress}
        onSignedIn={({ isNewAccount }) => (isNewAccount ? setStep("name") : close())}
      />
    );
  }
  return <AddressStep initialEmail={sent?.email ?? ""} onCodeSent={askForCode} />;
}
