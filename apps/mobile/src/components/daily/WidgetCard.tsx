import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { WidgetName } from "../../device/widgets";
import { useServices } from "../../hooks/useServices";
import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { Text } from "../common/Text";

/** One widget's picture, what it does and, where the phone allows, a button that adds it. */
export function WidgetCard({ name, picture }: { name: WidgetName; picture: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { device, overlays } = useServices();
  const title = t(`widgets.${name}.title`);

  async function add(): Promise<void> {
    const wasOffered = await device.widgets.offerToAdd?.(name).catch(() => false);
    if (!wasOffered) overlays.toast(t("widgets.useSteps"));
  }

  return (
    <Card>
      {picture}
      <View className="gap-1 p-4">
        <Text variant="title" role="heading">
          {title}
        </Text>
        <Text variant="secondary" tone="muted">
          {t(`widgets.${name}.description`)}
        </Text>
        {device.widgets.offerToAdd && (
          <Button
            variant="soft"
            icon="plus"
            label={t("widgets.add")}
            spokenLabel={`${t("widgets.add")}: ${title}`}
            onPress={() => void add()}
            className="mt-2"
          />
        )}
      </View>
    </Card>
  );
}
