import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../components/common/Button";
import { EmptyState } from "../components/common/EmptyState";

export function CrashPage(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState scene="moon" text={t("problems.unknown")}>
      <Button variant="primary" onClick={() => window.location.reload()}>
        {t("common.reload")}
      </Button>
    </EmptyState>
  );
}
