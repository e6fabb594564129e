import { hasOneTeacher, inLanguage, sceneFor, type Series, toMinutes } from "@savana/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useOpenItem } from "../../hooks/library/useOpenItem";
import { useSeriesProgress, useUnfinishedParts } from "../../hooks/listening/useSeriesProgress";
import { useSecondsLeft } from "../../hooks/player/useTalkProgress";
import { useLanguage } from "../../hooks/useLanguage";
import { useServices } from "../../hooks/useServices";
import { Button } from "../common/Button";
import { ProgressBar } from "../common/ProgressBar";
import { Scene } from "../common/Scene";
import { Text } from "../common/Text";
import { DownloadSeriesButton } from "../downloads/DownloadSeriesButton";
import { Cover } from "../library/Cover";
import { TeacherLink } from "../library/NameLinks";
import { KeepPlayingRow } from "../player/KeepPlayingRow";
import { QueueNextPartsButton } from "../upNext/QueueNextPartsButton";

/** How long the unfinished parts take, at the listener's speed. */
function TimeLeft({ series }: { series: Series }): ReactNode {
  const { t } = useTranslation();
  const count = toMinutes(useSecondsLeft(useUnfinishedParts(series)));
  return (
    <Text variant="secondary" tone="muted">
      {count < 60
        ? t("common.minutesLeft", { count })
        : t("series.hoursLeft", { hours: Math.floor(count / 60), minutes: count % 60 })}
    </Text>
  );
}

export function SeriesHeader({ series }: { series: Series }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const openItem = useOpenItem();
  const { player } = useServices().playback;
  const { talkCount, finishedCount, totalSec, heardSec, next } = useSeriesProgress(series);
  const description = inLanguage(series, "description", language);
  const [firstPart] = series.items;

  return (
    <View className="gap-3 px-gutter pb-3">
      {series.coverKey ? (
        <Cover item={series} isLarge className="h-[20vh] rounded-card" />
      ) : (
        <Scene name={sceneFor(series.id)} className="h-[20vh] rounded-card" />
      )}
      <View>
        <Text variant="display" role="heading">
          {inLanguage(series, "title", language)}
        </Text>
        {description !== "" && <Text tone="muted">{description}</Text>}
        {firstPart && hasOneTeacher(series.items) && <TeacherLink item={firstPart} />}
      </View>
      {talkCount > 0 && (
        <View className="gap-1.5">
          <View className="flex-row flex-wrap justify-between gap-x-3">
            <Text variant="secondary" strong>
              {t("library.heardOf", { heard: finishedCount, total: talkCount })}
            </Text>
            {next && <TimeLeft series={series} />}
          </View>
          <ProgressBar fraction={heardSec / (totalSec || 1)} />
        </View>
      )}
      <View className="flex-row flex-wrap gap-2 pt-1">
        {next && (
          <Button
            size="small"
            icon="play"
            label={t(heardSec > 0 ? "series.goOn" : "series.begin")}
            className="grow"
            onPress={() => {
              player.play(next);
              openItem(next);
            }}
          />
        )}
        <DownloadSeriesButton series={series} />
        <QueueNextPartsButton series={series} />
      </View>
      {talkCount > 1 && <KeepPlayingRow seriesId={series.id} />}
    </View>
  );
}
