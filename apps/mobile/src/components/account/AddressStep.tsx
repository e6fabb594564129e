import { zodResolver } from "@hookform/resolvers/zod";
import { codeRequestSchema } from "@savana/core";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useServices } from "../../hooks/useServices";
import type { SentCode } from "../../services/account/codeRequests";
import { hasStatus } from "../../services/api/apiError";
import { Button } from "../common/Button";
import { TextField } from "../common/TextField";
import { AccountPage } from "./AccountPage";
import { RequestProblem } from "./RequestProblem";

interface AddressStepProps {
  initialEmail: string;
  onCodeSent(sent: SentCode): void;
}

export function AddressStep({ initialEmail, onCodeSent }: AddressStepProps): ReactNode {
  const { t } = useTranslation();
  const { account } = useServices();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(codeRequestSchema),
    defaultValues: { email: initialEmail },
  });
  const request = useMutation({
    mutationFn: (email: string) => account.codes.send(email),
    // The mail server may refuse an address that looks right.
    onError: (error) => hasStatus(error, 422) && setError("email", { message: "invalid" }),
  });
  const submit = handleSubmit(({ email }) => request.mutate(email, { onSuccess: onCodeSent }));

  return (
    <AccountPage
      title={t("account.signIn")}
      scene="lotus"
      heading={t("signIn.addressHeading")}
      message={t("signIn.addressMessage")}
    >
      <TextField
        control={control}
        name="email"
        label={t("signIn.email")}
        invalidMessage={t("signIn.invalidEmail")}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="send"
        submitBehavior="submit"
        onSubmitEditing={() => void submit()}
      />
      {!hasStatus(request.error, 422) && <RequestProblem error={request.error} />}
      <Button
        label={t("signIn.sendCode")}
        isBusy={request.isPending}
        onPress={() => void submit()}
      />
    </AccountPage>
  );
}
