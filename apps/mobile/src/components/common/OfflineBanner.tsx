import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useIsOnline } from "../../hooks/useIsOnline";
import { Notice } from "./Notice";

/** Shown only while offline. `message` says what this screen can still do. */
export function OfflineBanner({ message }: { message: string }): ReactNode {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return (
    <Notice
      icon="cloud-off-outline"
      variant="neutral"
      title={t("common.offline")}
      message={message}
      className="mx-gutter my-2"
    />
  );
}
