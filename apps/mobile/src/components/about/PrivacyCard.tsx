import { PRIVACY_TEXT, type PrivacyTopic } from "@savana/core";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useLanguage } from "../../hooks/useLanguage";
import { Card } from "../common/Card";
import { Icon, type IconName } from "../common/Icon";
import { Text } from "../common/Text";

const ICONS: Record<PrivacyTopic, IconName> = {
  guest: "cellphone",
  account: "account-outline",
  community: "account-group-outline",
  unnamed: "eye-off-outline",
  deletion: "delete-outline",
};

export function PrivacyCard({ topic }: { topic: PrivacyTopic }): ReactNode {
  const { heading, paragraphs } = PRIVACY_TEXT[useLanguage()].topics[topic];
  return (
    <Card className="gap-3 p-4">
      <View className="flex-row items-center gap-3">
        <Icon name={ICONS[topic]} tone="accentText" />
        <Text variant="heading" role="heading" className="flex-1">
          {heading}
        </Text>
      </View>
      {paragraphs.map((paragraph) => (
        <Text key={paragraph}>{paragraph}</Text>
      ))}
    </Card>
  );
}
