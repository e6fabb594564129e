import { formatClock, inLanguage } from "@savana/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useIsTextLarge } from "../../hooks/useIsTextLarge";
import { useLanguage } from "../../hooks/useLanguage";
import type { TalkLink } from "../../services/community/postDraft";
import { Text } from "../common/Text";
import { Cover } from "../library/Cover";

interface TalkLinkCardProps {
  link: TalkLink;
  /** What stands at the right. */
  children: ReactNode;
}

export function TalkLinkCard({ link, children }: TalkLinkCardProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const isTextLarge = useIsTextLarge();
  return (
    <View className="flex-row items-center gap-2.5 rounded-control bg-faint p-2">
      {!isTextLarge && <Cover item={link.item} className="h-11 w-11 rounded-thumbnail" />}
      <View className="flex-1">
        <Text variant="secondary" strong numberOfLines={2}>
          {inLanguage(link.item, "title", language)}
        </Text>
        <Text variant="caption" tone="accentText">
          {link.positionSec === null
            ? t("community.listen")
            : t("community.listenFrom", { time: formatClock(link.positionSec) })}
        </Text>
      </View>
      {children}
    </View>
  );
}
