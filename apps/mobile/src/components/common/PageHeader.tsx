import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { ColorName } from "../../constants/colors";
import { CompactView } from "./CompactView";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

interface PageHeaderProps {
  title: string;
  tone?: ColorName;
  /** The buttons on the right. */
  children?: ReactNode;
}

/** The top of a screen that was opened from another. */
export function PageHeader({ title, tone, children }: PageHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <CompactView className="min-h-button flex-row items-center gap-1 px-2">
      <IconButton
        icon="chevron-left"
        iconSize={32}
        tone={tone}
        label={t("common.back")}
        onPress={() => navigation.goBack()}
      />
      <Text strong role="heading" tone={tone} numberOfLines={2} className="flex-1 text-center">
        {title}
      </Text>
      <View className="min-w-target flex-row items-center justify-end">{children}</View>
    </CompactView>
  );
}
