import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "../../hooks/useServices";
import { useSettings } from "../../hooks/useStored";
import { RowGroup } from "../common/RowGroup";
import { ToggleRow } from "../common/ToggleRow";

export function ListeningSettings(): ReactNode {
  const { t } = useTranslation();
  const { settings } = useServices();
  return (
    <RowGroup title={t("player.settings")}>
      <ToggleRow
        icon="signal-cellular-2"
        label={t("player.saveData")}
        hint={t("player.saveDataHint")}
        isOn={useSettings((state) => state.saveData)}
        onChange={(saveData) => settings.setState({ saveData })}
      />
      <ToggleRow
        icon="hands-pray"
        label={t("sadhu.showOthers")}
        hint={t("sadhu.showOthersHint")}
        isOn={useSettings((state) => state.showOthers)}
        onChange={(showOthers) => settings.setState({ showOthers })}
      />
    </RowGroup>
  );
}
