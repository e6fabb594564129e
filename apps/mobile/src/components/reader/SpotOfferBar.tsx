import { percentRead } from "@savana/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import { useReaderLook } from "../../hooks/reader/useReaderLook";
import type { Bookmark } from "../../services/reading/bookmark";
import { Icon } from "../common/Icon";
import { IconButton } from "../common/IconButton";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";

const ICONS = { jump: "undo-variant", otherPhone: "cellphone" } as const;

export function SpotOfferBar({ bookmark }: { bookmark: Bookmark }): ReactNode {
  const { t } = useTranslation();
  const { ink, quiet, fillColor } = useReaderLook();
  const offer = useStore(bookmark.store, (state) => state.offer);
  if (!offer) return null;
  const percent = percentRead(offer.spot, bookmark.text.markdown.length);
  return (
    <View
      aria-live="polite"
      className="flex-row items-center pr-2"
      style={{ backgroundColor: fillColor }}
    >
      <Touchable
        onPress={() => bookmark.acceptOffer()}
        className="min-h-target flex-1 flex-row items-center gap-2 py-1 pl-6"
      >
        <Icon name={ICONS[offer.reason]} size={20} tone={ink} />
        <Text variant="secondary" strong tone={ink} className="flex-1">
          {t(`reader.offers.${offer.reason}`, { percent })}
        </Text>
      </Touchable>
      <IconButton
        icon="close"
        iconSize={20}
        tone={quiet}
        label={t("player.stayHere")}
        onPress={() => bookmark.dismissOffer()}
      />
    </View>
  );
}
