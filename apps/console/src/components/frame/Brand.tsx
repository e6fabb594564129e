import appIcon from "@savana/theme/art/app-icon.svg";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

export function Brand(): ReactElement {
  const { t } = useTranslation();
  return (
    <div className="flex items-center gap-3">
      <img src={appIcon} alt="" className="size-11 rounded-control" />
      <div>
        <p className="font-display text-heading font-bold leading-none">සවන · Savana</p>
        <p className="mt-1 text-caption text-muted">{t("frame.console")}</p>
      </div>
    </div>
  );
}
