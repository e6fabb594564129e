import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { THEME_CHOICES } from "../../constants/colors";
import { useServices } from "../../hooks/useServices";
import { useSettings } from "../../hooks/useStored";
import { Pill } from "../common/Pill";
import { RowGroup } from "../common/RowGroup";

const ICONS = { system: "cellphone", light: "white-balance-sunny", dark: "weather-night" } as const;

export function ThemeSettings(): ReactNode {
  const { t } = useTranslation();
  const { settings } = useServices();
  const current = useSettings(({ theme }) => theme);
  return (
    <RowGroup title={t("theme.title")}>
      <View
        role="radiogroup"
        aria-label={t("theme.title")}
        className="flex-row flex-wrap gap-x-2 px-4 py-2"
      >
        {THEME_CHOICES.map((theme) => (
          <Pill
            key={theme}
            icon={ICONS[theme]}
            label={t(`theme.${theme}`)}
            isSelected={theme === current}
            isTight
            onPress={() => settings.setState({ theme })}
            className="grow"
          />
        ))}
      </View>
    </RowGroup>
  );
}
