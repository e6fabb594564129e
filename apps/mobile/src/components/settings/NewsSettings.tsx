import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useProfile } from "../../hooks/account/useProfile";
import { useServices } from "../../hooks/useServices";
import { useStoredValue } from "../../hooks/useStored";
import { NEWS_KINDS } from "../../services/news/headlines";
import { Button } from "../common/Button";
import { Notice } from "../common/Notice";
import { RowGroup } from "../common/RowGroup";
import { Text } from "../common/Text";
import { ToggleRow } from "../common/ToggleRow";

const ICONS = {
  replies: "comment-outline",
  days: "calendar-outline",
  talks: "headphones",
} as const;

export function NewsSettings(): ReactNode {
  const { t } = useTranslation();
  const { device, news } = useServices();
  const isMember = useProfile() !== null;
  const isAllowed = useStore(news.isAllowed);
  const isAccepted = {
    replies: useStoredValue(news.isAccepted.replies),
    days: useStoredValue(news.isAccepted.days),
    talks: useStoredValue(news.isAccepted.talks),
  };
  const kinds = NEWS_KINDS.filter((kind) => isMember || kind !== "replies");

  return (
    <RowGroup title={t("news.title")}>
      {kinds.map((kind) => (
        <ToggleRow
          key={kind}
          icon={ICONS[kind]}
          label={t(`news.${kind}.name`)}
          isOn={isAccepted[kind] ?? false}
          onChange={(isOn) => (isOn ? void news.switchOn(kind) : news.switchOff(kind))}
        />
      ))}
      {!isAllowed && kinds.some((kind) => isAccepted[kind]) && (
        <Notice
          icon="bell-off-outline"
          title={t("news.cannotShow")}
          message={t("reminder.denied.reason")}
          className="mx-4 my-1"
        >
          <Button
            size="small"
            label={t("reminder.denied.remedy")}
            onPress={() => void device.reminders.openSystemSettings()}
            className="flex-1"
          />
        </Notice>
      )}
      <Text variant="secondary" tone="muted" className="px-4 pb-3 pt-1">
        {t("news.hint")}
      </Text>
    </RowGroup>
  );
}
