import { PRIVACY_TEXT } from "@savana/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useLanguage } from "../../hooks/useLanguage";
import { useServices } from "../../hooks/useServices";
import { Icon } from "../common/Icon";
import { ListRow } from "../common/ListRow";

export function ContactRow({ address }: { address: string }): ReactNode {
  const { t } = useTranslation();
  const { device, overlays } = useServices();
  const language = useLanguage();
  const write = (): Promise<void> =>
    device.openUrl(`mailto:${address}`).catch(() => overlays.toast(t("about.noMailApp")));

  return (
    <ListRow
      icon="email-outline"
      label={PRIVACY_TEXT[language].contact}
      hint={address}
      trailing={<Icon name="open-in-new" size={20} tone="idle" />}
      onPress={write}
    />
  );
}
