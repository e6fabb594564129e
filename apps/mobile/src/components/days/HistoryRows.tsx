import { type ContentSummary, formatDate, type MeditationSession, toMinutes } from "@savana/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { ItemsById } from "../../hooks/library/useItemsById";
import { useTalkProgress } from "../../hooks/player/useTalkProgress";
import { useIsTextLarge } from "../../hooks/useIsTextLarge";
import { useLanguage } from "../../hooks/useLanguage";
import { useServices } from "../../hooks/useServices";
import { Icon, type IconName } from "../common/Icon";
import { IconButton } from "../common/IconButton";
import { Text } from "../common/Text";
import { Facts } from "../library/ItemFacts";
import { ItemRow } from "../library/ItemRow";

interface IconRowProps {
  icon: IconName;
  title: string;
  details: string;
  children?: ReactNode;
}

function IconRow({ icon, title, details, children }: IconRowProps): ReactNode {
  return (
    <View className="flex-row items-center gap-3 py-1.5 pl-gutter pr-3">
      {!useIsTextLarge() && (
        <View className="h-14 w-14 items-center justify-center rounded-thumbnail bg-mint">
          <Icon name={icon} size={28} tone="done" />
        </View>
      )}
      <View accessible className="flex-1">
        <Text strong>{title}</Text>
        <Text variant="secondary" tone="muted">
          {details}
        </Text>
      </View>
      {children}
    </View>
  );
}

export function HeardRow({ item, seconds }: { item: ContentSummary; seconds: number }): ReactNode {
  const { t } = useTranslation();
  const { isUnderWay, label } = useTalkProgress(item);
  const facts = [
    t(item.kind === "meditation" ? "myDays.sat" : "myDays.heard", { count: toMinutes(seconds) }),
    isUnderWay ? label : "",
  ];
  return <ItemRow item={item} details={<Facts item={item} facts={facts} />} />;
}

interface UnknownTalkRowProps extends Pick<ItemsById, "status"> {
  seconds: number;
}

/** A recording whose details are still loading, need a connection, or are no longer published. */
export function UnknownTalkRow({ status, seconds }: UnknownTalkRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <IconRow
      icon="headphones"
      title={t(`myDays.unknownTalk.${status}`)}
      details={t("myDays.heard", { count: toMinutes(seconds) })}
    />
  );
}

export function SittingRow({ session }: { session: MeditationSession }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { manualSittings, overlays } = useServices();
  const length = t("common.minutes", { count: toMinutes(session.actualSec) });
  const beganAtMs = Date.parse(session.endedAt) - session.actualSec * 1000;
  const when = session.isManual ? t("myDays.addedByYou") : formatDate(beganAtMs, language, "time");

  async function remove(): Promise<void> {
    const isConfirmed = await overlays.confirm({
      title: t("myDays.removeQuestion"),
      confirmLabel: t("myDays.remove"),
      isDestructive: true,
    });
    if (isConfirmed) manualSittings.remove(session);
  }

  return (
    <IconRow icon="meditation" title={t("myDays.sitting")} details={`${length} · ${when}`}>
      {session.isManual && (
        <IconButton
          icon="trash-can-outline"
          iconSize={22}
          tone="muted"
          label={t("myDays.removeSitting")}
          onPress={remove}
        />
      )}
    </IconRow>
  );
}
