import { type ContentSummary, percentRead } from "@savana/core";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import { useNextStep } from "../../hooks/downloads/useDownloadActions";
import { useDownloads } from "../../hooks/downloads/useDownloads";
import { useReaderLook } from "../../hooks/reader/useReaderLook";
import type { Bookmark } from "../../services/reading/bookmark";
import { CompactView } from "../common/CompactView";
import { Icon, type IconName } from "../common/Icon";
import { IconButton } from "../common/IconButton";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";

const POSITION_ICONS = { jump: "undo-variant", otherPhone: "cellphone" } as const;

interface OfferBarProps {
  icon: IconName;
  /** Why it is offered. */
  note?: string;
  label: string;
  dismissLabel: string;
  onAccept(): void;
  onDismiss(): void;
}

function OfferBar({
  icon,
  note,
  label,
  dismissLabel,
  onAccept,
  onDismiss,
}: OfferBarProps): ReactNode {
  const { ink, quiet, fillColor } = useReaderLook();
  return (
    <CompactView
      aria-live="polite"
      className="flex-row items-center pr-2"
      style={{ backgroundColor: fillColor }}
    >
      <Touchable
        onPress={onAccept}
        className="min-h-target flex-1 flex-row items-center gap-2 py-1 pl-6"
      >
        <Icon name={icon} size={20} tone={ink} />
        <View className="flex-1">
          {note && (
            <Text variant="caption" tone={ink}>
              {note}
            </Text>
          )}
          <Text variant="secondary" strong tone={ink}>
            {label}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon="close"
        iconSize={20}
        tone={quiet}
        label={dismissLabel}
        onPress={onDismiss}
      />
    </CompactView>
  );
}

export function PositionOfferBar({ bookmark }: { bookmark: Bookmark }): ReactNode {
  const { t } = useTranslation();
  const offer = useStore(bookmark.store, (state) => state.offer);
  if (!offer) return null;
  const percent = percentRead(offer.position, bookmark.text.markdown.length);
  return (
    <OfferBar
      icon={POSITION_ICONS[offer.reason]}
      label={t(`reader.offers.${offer.reason}`, { percent })}
      dismissLabel={t("player.stayHere")}
      onAccept={() => bookmark.acceptOffer()}
      onDismiss={() => bookmark.dismissOffer()}
    />
  );
}

/** Shown while the downloaded book is older than the one in the library. */
export function NewVersionBar({ item }: { item: ContentSummary }): ReactNode {
  const { t } = useTranslation();
  const [isDismissed, setIsDismissed] = useState(false);
  const isOutdated = useDownloads(({ finished }) => Boolean(finished[item.id]?.newerBytes));
  const nextStep = useNextStep([item]);
  if (!isOutdated || !nextStep || isDismissed) return null;
  return (
    <OfferBar
      icon="update"
      note={t("reader.corrected")}
      label={nextStep.label}
      dismissLabel={t("reader.keepThisVersion")}
      onAccept={nextStep.onPress}
      onDismiss={() => setIsDismissed(true)}
    />
  );
}
