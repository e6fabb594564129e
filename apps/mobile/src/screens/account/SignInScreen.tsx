import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { AddressStep } from "../../components/account/AddressStep";
import { CodeStep } from "../../components/account/CodeStep";
import { NameStep } from "../../components/account/NameStep";
import { Button } from "../../components/common/Button";
import { useServices } from "../../hooks/useServices";

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { account, owner, settings } = useServices();
  const [step, setStep] = useState<"address" | "code" | "name">("address");
  const [email, setEmail] = useState("");

  // However the screen is left: going back from the name is still a sign-in.
  useEffect(() => () => account.releaseHeldAction(), [account]);

  // Back from the code leads to the address, which is slow to type again.
  usePreventRemove(step === "code", ({ data }) =>
    owner.isGuest ? setStep("address") : navigation.dispatch(data.action),
  );

  function close(): void {
    if (settings.getState().hasOnboarded) navigation.goBack();
    else settings.setState({ hasOnboarded: true });
  }

  function askForCode(sentTo: string): void {
    setEmail(sentTo);
    setStep("code");
  }

  switch (step) {
    case "address":
      return <AddressStep initialEmail={email} onCodeSent={askForCode} />;
    case "code":
      return (
        <CodeStep
          email={email}
          onChangeAddress={() => setStep("address")}
          onSignedIn={({ isNewAccount }) => (isNewAccount ? setStep("name") : close())}
        />
      );
    case "name":
      return (
        <NameStep initialName="" onSaved={close}>
          <Button label={t("account.nameLater")} variant="plain" size="small" onPress={close} />
        </NameStep>
      );
  }
}
