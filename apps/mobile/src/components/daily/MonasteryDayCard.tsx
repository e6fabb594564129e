import {
  announcedDay,
  daysUntil,
  formatDate,
  inLanguage,
  localDay,
  type MonasteryDay,
} from "@savana/core";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useMonasteryDays } from "../../hooks/daily/useMonasteryDays";
import { useOpenItem } from "../../hooks/library/useOpenItem";
import { useIsTextLarge } from "../../hooks/useIsTextLarge";
import { useLanguage } from "../../hooks/useLanguage";
import { useNow } from "../../hooks/useNow";
import { Icon } from "../common/Icon";
import { Sheet } from "../common/Sheet";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";
import { ItemRow } from "../library/ItemRow";
import { PlayItemButton } from "../library/PlayItemButton";

function headlineFor(daysLeft: number): "today" | "tomorrow" | "onWeekday" | "inAWeek" {
  if (daysLeft === 0) return "today";
  if (daysLeft === 1) return "tomorrow";
  return daysLeft < 7 ? "onWeekday" : "inAWeek";
}

function DaySheet({ day, onClose }: { day: MonasteryDay; onClose(): void }): ReactNode {
  const language = useLanguage();
  const openItem = useOpenItem();
  const description = inLanguage(day, "description", language);
  const { item, heldOn } = day;
  return (
    <Sheet title={inLanguage(day, "title", language)} onClose={onClose}>
      <View className="gap-2 px-gutter pb-3">
        <Text variant="secondary" strong tone="accentText">
          {`${formatDate(heldOn, language, "weekday")} · ${formatDate(heldOn, language)}`}
        </Text>
        {description !== "" && <Text>{description}</Text>}
      </View>
      {item && (
        <ItemRow
          item={item}
          trailing={<PlayItemButton item={item} />}
          onPress={() => {
            onClose();
            openItem(item);
          }}
        />
      )}
    </Sheet>
  );
}

/** The next day at the monastery, from a week before it. Otherwise it draws nothing. */
export function MonasteryDayCard(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const isTextLarge = useIsTextLarge();
  const today = useNow(localDay);
  const day = announcedDay(useMonasteryDays(), today);
  const [isOpen, setIsOpen] = useState(false);
  if (!day) return null;

  const [firstLine] = inLanguage(day, "description", language).split("\n");
  return (
    <>
      <Touchable
        onPress={() => setIsOpen(true)}
        className="mx-gutter min-h-16 flex-row items-center gap-3.5 rounded-card border border-onScene/20 bg-night py-2.5 pl-4 pr-3"
      >
        {!isTextLarge && <Icon name={day.isPoya ? "moon-full" : "calendar-star"} tone="accent" />}
        <View className="flex-1">
          <Text strong tone="onScene">
            {t(`monasteryDay.${headlineFor(daysUntil(day, today))}`, {
              title: inLanguage(day, "title", language),
              weekday: formatDate(day.heldOn, language, "weekday"),
            })}
          </Text>
          {firstLine !== "" && (
            <Text variant="secondary" tone="onScene" numberOfLines={2}>
              {firstLine}
            </Text>
          )}
        </View>
        <Icon name="chevron-right" tone="onScene" />
      </Touchable>
      {isOpen && <DaySheet day={day} onClose={() => setIsOpen(false)} />}
    </>
  );
}
