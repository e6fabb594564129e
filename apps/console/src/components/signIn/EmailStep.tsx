import { zodResolver } from "@hookform/resolvers/zod";
import { codeRequestSchema } from "@savana/core";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useLanguage } from "../../hooks/useLanguage";
import { requestCode } from "../../services/account";
import { refusalOf } from "../../services/api/apiError";
import { ErrorAlert } from "../common/Alert";
import { Button } from "../common/Button";
import { TextField } from "../common/Field";

interface EmailStepProps {
  email: string;
  onSent: (email: string) => void;
}

function isRejectedAddress(error: unknown): boolean {
  return refusalOf(error)?.fields?.email !== undefined;
}

export function EmailStep({ email, onSent }: EmailStepProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const form = useForm({ resolver: zodResolver(codeRequestSchema), defaultValues: { email } });
  const sending = useMutation({
    mutationFn: requestCode,
    onSuccess: (_reply, request) => onSent(request.email),
    onError(error) {
      if (isRejectedAddress(error)) form.setError("email", { message: "invalid" });
    },
  });
  const submit = form.handleSubmit((request) => sending.mutate({ ...request, language }));

  return (
    <form noValidate onSubmit={submit} className="space-y-4">
      <FormProvider {...form}>
        <TextField
          name="email"
          label={t("signIn.email")}
          input={{ type: "email", autoComplete: "email", autoFocus: true }}
        />
      </FormProvider>
      <p className="text-secondary text-muted">{t("signIn.about")}</p>
      <ErrorAlert error={isRejectedAddress(sending.error) ? null : sending.error} />
      <Button
        type="submit"
        variant="primary"
        isBusy={sending.isPending}
        className="h-button w-full"
      >
        {t("signIn.sendCode")}
      </Button>
    </form>
  );
}
