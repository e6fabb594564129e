import { zodResolver } from "@hookform/resolvers/zod";
import { CODE_LIFETIME_MINUTES, codeVerifySchema } from "@savana/core";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useLanguage } from "../../hooks/useLanguage";
import { requestCode, signIn } from "../../services/account";
import { ErrorAlert } from "../common/Alert";
import { Button } from "../common/Button";
import { TextField } from "../common/Field";

export function CodeStep({ email, onBack }: { email: string; onBack: () => void }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const form = useForm({
    resolver: zodResolver(codeVerifySchema),
    defaultValues: { email, code: "" },
  });
  const signingIn = useMutation({ mutationFn: signIn });
  const resending = useMutation({
    mutationFn: () => requestCode({ email, language }),
    onMutate: signingIn.reset,
  });
  const submit = form.handleSubmit((attempt) => signingIn.mutate(attempt));

  return (
    <form noValidate onSubmit={submit} className="space-y-4">
      <p className="text-muted" aria-live="polite">
        {resending.isSuccess
          ? t("signIn.sentAgain")
          : t("signIn.codeSent", { email, minutes: CODE_LIFETIME_MINUTES })}
      </p>
      <FormProvider {...form}>
        <TextField
          name="code"
          label={t("signIn.code")}
          toValue={(code) => code.replace(/\s/g, "")}
          input={{
            inputMode: "numeric",
            autoComplete: "one-time-code",
            autoFocus: true,
            className: "text-center text-heading font-semibold tracking-[0.4em]",
          }}
        />
      </FormProvider>
      <ErrorAlert error={signingIn.error ?? resending.error} />
      <Button
        type="submit"
        variant="primary"
        isBusy={signingIn.isPending}
        className="h-button w-full"
      >
        {t("signIn.title")}
      </Button>
      <div className="flex flex-wrap justify-center text-secondary">
        <Button variant="quiet" isBusy={resending.isPending} onClick={() => resending.mutate()}>
          {t("signIn.sendAgain")}
        </Button>
        <Button variant="quiet" onClick={onBack}>
          {t("signIn.otherAddress")}
        </Button>
      </div>
    </form>
  );
}
