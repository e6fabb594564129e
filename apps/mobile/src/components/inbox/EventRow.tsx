import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "../common/Icon";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";
import { WrittenAt } from "../community/WrittenAt";

interface EventRowProps {
  picture: ReactNode;
  headline: string;
  badge?: ReactNode;
  createdAt: string;
  isNew?: boolean;
  /** Left out when there is nothing to open. */
  onPress?(): void;
  children: ReactNode;
}

/** Something that happened: a picture, what and when, and the words concerned. */
export function EventRow({
  picture,
  headline,
  badge,
  createdAt,
  isNew,
  onPress,
  children,
}: EventRowProps): ReactNode {
  const { t } = useTranslation();
  const content = (
    <View
      className={`mb-0.5 flex-row gap-3 px-gutter py-3 ${isNew ? "bg-faint" : "bg-transparent"}`}
    >
      {picture}
      <View className="flex-1 gap-0.5">
        <Text variant="secondary" strong>
          {headline}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-1.5">
          {badge}
          <WrittenAt createdAt={createdAt} />
          {isNew && <Icon name="circle" size={10} tone="danger" label={t("inbox.new")} />}
        </View>
        {children}
      </View>
    </View>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()}>{content}</Touchable>
  ) : (
    <View accessible>{content}</View>
  );
}
