import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { signOut } from "../../services/account";
import { Button } from "../common/Button";
import { Dialog } from "../common/Dialog";
import { SignInForm } from "./SignInForm";

/** Covers the page without closing it, so that an expired sign-in costs no work. */
export function SignInAgainDialog({ email }: { email: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog title={t("signIn.againTitle")}>
      <p>{t("signIn.againText")}</p>
      <SignInForm knownEmail={email} />
      <Button className="w-full" onClick={signOut}>
        {t("frame.signOut")}
      </Button>
    </Dialog>
  );
}
