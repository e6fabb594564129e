import { useNavigation } from "@react-navigation/native";
import { formatBytes } from "@savana/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useDownloads } from "../../hooks/downloads/useDownloads";
import { useServices } from "../../hooks/useServices";
import { useSettings } from "../../hooks/useStored";
import { usedBytes } from "../../services/downloads/downloadsState";
import { ListRow } from "../common/ListRow";
import { RowGroup } from "../common/RowGroup";
import { ToggleRow } from "../common/ToggleRow";

export function DownloadSettings(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { settings } = useServices();
  const isWifiOnly = useSettings(({ wifiOnly }) => wifiOnly);
  const size = useDownloads((state) => formatBytes(usedBytes(state)));
  return (
    <RowGroup title={t("downloads.title")}>
      <ToggleRow
        icon="wifi"
        label={t("downloads.wifiOnly")}
        hint={t("downloads.wifiOnlyHint")}
        isOn={isWifiOnly}
        onChange={(wifiOnly) => settings.setState({ wifiOnly })}
      />
      <ListRow
        icon="tray-arrow-down"
        label={t("downloads.manage")}
        hint={t("downloads.used", { size })}
        onPress={() => navigation.navigate("Downloads")}
      />
    </RowGroup>
  );
}
