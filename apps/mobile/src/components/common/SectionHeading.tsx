import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

/** The heading of a shelf, with a chevron when there is a full list behind it. */
export function SectionHeading({
  title,
  onSeeAll,
}: {
  title: string;
  onSeeAll?(): void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="mt-3 min-h-target flex-row items-center pl-gutter pr-2">
      <Text variant="heading" role="heading" className="flex-1">
        {title}
      </Text>
      {onSeeAll && (
        <IconButton
          icon="chevron-right"
          tone="muted"
          label={t("common.seeAll", { title })}
          onPress={onSeeAll}
        />
      )}
    </View>
  );
}

/** The quiet heading of a group of rows within a list. */
export function Subheading({ title }: { title: string }): ReactNode {
  return (
    <Text variant="secondary" strong tone="muted" role="heading" className="px-gutter pt-4">
      {title}
    </Text>
  );
}
