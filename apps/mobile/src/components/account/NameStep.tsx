import { zodResolver } from "@hookform/resolvers/zod";
import { DISPLAY_NAME_LIMITS, displayNameSchema } from "@savana/core";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { useServices } from "../../hooks/useServices";
import { Button } from "../common/Button";
import { TextField } from "../common/TextField";
import { AccountPage } from "./AccountPage";
import { RequestProblem } from "./RequestProblem";

const formSchema = z.object({ displayName: displayNameSchema });

interface NameStepProps {
  initialName: string;
  onSaved(): void;
  /** Shown under the button that saves. */
  children?: ReactNode;
}

export function NameStep({ initialName, onSaved, children }: NameStepProps): ReactNode {
  const { t } = useTranslation();
  const { account } = useServices();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { displayName: initialName },
  });
  const saving = useMutation({ mutationFn: (name: string) => account.rename(name) });
  const submit = handleSubmit(({ displayName }) => {
    if (!saving.isPending) saving.mutate(displayName, { onSuccess: () => onSaved() });
  });

  return (
    <AccountPage
      title={t("account.name")}
      scene="bodhi"
      heading={t("account.nameHeading")}
      message={t("account.nameMessage")}
    >
      <TextField
        control={control}
        name="displayName"
        label={t("account.nameLabel")}
        limits={DISPLAY_NAME_LIMITS}
        autoComplete="name"
        autoCapitalize="words"
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={() => void submit()}
      />
      <RequestProblem error={saving.error} />
      <Button label={t("common.save")} isBusy={saving.isPending} onPress={() => void submit()} />
      {children}
    </AccountPage>
  );
}
