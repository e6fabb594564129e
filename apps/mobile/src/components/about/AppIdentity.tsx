import AppIcon from "@savana/theme/art/app-icon.svg";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useServices } from "../../hooks/useServices";
import { Text } from "../common/Text";

export function AppIdentity(): ReactNode {
  const { t } = useTranslation();
  const { device } = useServices();
  return (
    <View className="items-center">
      <View aria-hidden className="mb-3 overflow-hidden rounded-sheet">
        <AppIcon width={88} height={88} />
      </View>
      <Text variant="display" role="heading" className="text-center">
        සවන · Savana
      </Text>
      <Text variant="secondary" tone="muted">
        {t("about.version", { version: device.appVersion })}
      </Text>
      <Text className="mt-3 text-center">{t("about.description")}</Text>
    </View>
  );
}
