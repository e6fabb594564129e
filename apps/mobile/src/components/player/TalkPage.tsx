import { useNavigation } from "@react-navigation/native";
import { type ContentSummary, formatDate, inLanguage, sceneFor } from "@savana/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SCENES } from "../../constants/scenes";
import { useLanguage } from "../../hooks/useLanguage";
import { IconButton } from "../common/IconButton";
import { Scene } from "../common/Scene";
import { Screen } from "../common/Screen";
import { Text } from "../common/Text";
import { DownloadButton } from "../downloads/DownloadButton";
import { Cover } from "../library/Cover";
import { AddNoteButton } from "../notes/AddNoteButton";
import { NoteMarks } from "../notes/NoteMarks";
import { PlaybackFailure } from "./PlaybackFailure";
import { SeekBar } from "./SeekBar";
import { TalkTabs } from "./TalkTabs";
import { Transport } from "./Transport";

/** A scene above, and a white panel of controls below. */
export function TalkPage({ item }: { item: ContentSummary }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const scene = sceneFor(item.id);
  const byline = [
    inLanguage(item, "speaker", language),
    formatDate(item.givenOn ?? item.publishedAt, language),
  ];

  return (
    <Screen isFullBleed isDark={SCENES[scene].isDark}>
      <ScrollView bounces={false}>
        {item.coverKey ? (
          <Cover item={item} className="h-[44vh]" />
        ) : (
          <Scene name={scene} className="h-[44vh]" />
        )}
        <View className="absolute left-3" style={{ top: insets.top + 8 }}>
          <IconButton
            variant="overScene"
            icon="chevron-down"
            iconSize={30}
            label={t("player.close")}
            onPress={() => navigation.goBack()}
          />
        </View>
        <View className="-mt-5 gap-3 rounded-t-sheet bg-surface px-gutter pb-2 pt-5">
          <View>
            <Text variant="heading" role="heading">
              {inLanguage(item, "title", language)}
            </Text>
            <Text variant="secondary" tone="muted">
              {byline.filter(Boolean).join(" · ")}
            </Text>
          </View>
          <View>
            <NoteMarks item={item} />
            <SeekBar item={item} />
          </View>
          <Transport item={item} />
          <PlaybackFailure item={item} />
          <View className="flex-row flex-wrap gap-2">
            <AddNoteButton item={item} />
            <DownloadButton item={item} />
          </View>
        </View>
        <TalkTabs item={item} />
      </ScrollView>
    </Screen>
  );
}
