import { useNavigation } from "@react-navigation/native";
import { PRIVACY_TEXT } from "@savana/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useLanguage } from "../../hooks/useLanguage";
import { useServices } from "../../hooks/useServices";
import { ListRow } from "../common/ListRow";
import { RowGroup } from "../common/RowGroup";

export function AboutSettings(): ReactNode {
  const { t } = useTranslation();
  const { device } = useServices();
  const language = useLanguage();
  const navigation = useNavigation();
  return (
    <RowGroup title={t("about.thisApp")}>
      <ListRow
        icon="information-outline"
        label={t("about.title")}
        hint={t("about.version", { version: device.appVersion })}
        onPress={() => navigation.navigate("About")}
      />
      <ListRow
        icon="shield-lock-outline"
        label={PRIVACY_TEXT[language].title}
        onPress={() => navigation.navigate("Privacy")}
      />
    </RowGroup>
  );
}
