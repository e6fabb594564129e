import { type ContentSummary, toMinutes } from "@savana/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useDownloads } from "../../hooks/downloads/useDownloads";
import { useSecondsLeft } from "../../hooks/player/useTalkProgress";
import { useServices } from "../../hooks/useServices";
import { Text } from "../common/Text";
import { DownloadControl } from "../downloads/DownloadControl";
import { ProgressButton } from "../downloads/ProgressButton";

/** Such as "4 h 10 min at 1.25×". The speed is named when all the talks share one other than 1×. */
function useTotalTime(queue: ContentSummary[]): string {
  const { t } = useTranslation();
  const { speeds } = useServices().playback;
  const count = toMinutes(useSecondsLeft(queue));
  const time =
    count < 60
      ? t("common.minutes", { count })
      : t("upNext.hours", { hours: Math.floor(count / 60), minutes: count % 60 });
  const [speed, ...otherSpeeds] = new Set(queue.map((item) => speeds.of(item)));
  return speed === 1 || otherSpeeds.length > 0 ? time : t("upNext.atSpeed", { time, speed });
}

/** How long the queue will take, and one button to download all of it. */
export function QueueSummary({ queue }: { queue: ContentSummary[] }): ReactNode {
  const { t } = useTranslation();
  const time = useTotalTime(queue);
  const downloaded = useDownloads(
    ({ finished }) => queue.filter(({ id }) => id in finished).length,
  );
  const missing = queue.length - downloaded;

  return (
    <View className="mx-gutter mt-1 gap-3 rounded-card bg-faint p-4">
      <View accessible>
        <Text strong>{`${t("upNext.talks", { count: queue.length })} · ${time}`}</Text>
        {downloaded > 0 && (
          <Text variant="secondary" tone="muted">
            {missing === 0 ? t("upNext.allOnPhone") : t("upNext.onPhone", { count: downloaded })}
          </Text>
        )}
      </View>
      {missing > 0 && (
        <DownloadControl items={queue} title={t("upNext.title")}>
          {(face) => (
            <ProgressButton
              face={face}
              offer={{
                variant: "primary",
                label:
                  downloaded === 0
                    ? t("downloads.downloadAll", { size: face.size })
                    : t("upNext.downloadOthers", { count: missing, size: face.size }),
              }}
            />
          )}
        </DownloadControl>
      )}
    </View>
  );
}
