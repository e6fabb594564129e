import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ConsoleLanguage } from "../components/common/LanguageChoice";
import { Scene } from "../components/common/Scene";
import { Brand } from "../components/frame/Brand";
import { SignInForm } from "../components/signIn/SignInForm";

export function SignInPage(): ReactElement {
  const { t } = useTranslation();
  return (
    <div className="flex min-h-dvh flex-col md:flex-row">
      <div className="relative h-72 md:h-auto md:grow">
        <Scene name="dawn" className="absolute size-full object-right-top" />
      </div>
      <main className="relative -mt-gutter flex grow flex-col justify-between gap-8 rounded-t-sheet bg-surface p-gutter md:-ml-gutter md:mt-0 md:w-[500px] md:grow-0 md:rounded-l-sheet md:rounded-tr-none md:p-12">
        <Brand />
        <div className="space-y-4">
          <h1 className="font-display text-display font-bold">{t("signIn.title")}</h1>
          <SignInForm />
        </div>
        <ConsoleLanguage />
      </main>
    </div>
  );
}
