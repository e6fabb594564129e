import { type ContentSummary, pictureOf } from "@savana/core";
import { type ReactNode, useRef, useState } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SCENES } from "../../constants/scenes";
import { useSceneScroll } from "../../hooks/useSceneScroll";
import { useSettings } from "../../hooks/useStored";
import { CompactView } from "../common/CompactView";
import { Screen } from "../common/Screen";
import { DownloadButton } from "../downloads/DownloadButton";
import { UpNextButton } from "../listening/UpNextButton";
import { AddNoteButton } from "../notes/AddNoteButton";
import { NoteMarks } from "../notes/NoteMarks";
import { PassageReflection } from "../sadhu/PassageReflection";
import { SadhuBars } from "../sadhu/SadhuBars";
import { SadhuButton } from "../sadhu/SadhuButton";
import { NextTalkOffer } from "./NextTalkOffer";
import { PlaybackFailure } from "./PlaybackFailure";
import { ReturnOffer } from "./ReturnOffer";
import { SeekBar } from "./SeekBar";
import { SlimPlayer } from "./SlimPlayer";
import { TalkHeading } from "./TalkHeading";
import { TalkScene } from "./TalkScene";
import { TalkTabs } from "./TalkTabs";
import { Transport } from "./Transport";

// The tabs, and either a reflection above them or enough under them to show that the page scrolls.
const ROOM_FOR_TABS = 120;
// From the middle of the large Pause button down to the tabs.
const FROM_PAUSE_TO_TABS = 100;

/** A scene above, and a panel of controls below. The scene takes the room that is left. */
export function TalkPage({ item }: { item: ContentSummary }): ReactNode {
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const { isScrolled, scrollProps } = useSceneScroll();
  const panelBottom = useRef(Infinity);
  const [isPauseHidden, setIsPauseHidden] = useState(false);
  const showsOthers = useSettings((state) => state.showOthers) && item.kind !== "meditation";
  const { coverKey, scene } = pictureOf(item);
  const hasDarkTop = coverKey !== null || SCENES[scene].isDark;

  return (
    <Screen isFullBleed isDark={hasDarkTop && !isScrolled}>
      <ScrollView
        bounces={false}
        {...scrollProps}
        onScroll={(event) => {
          scrollProps.onScroll?.(event);
          const top = event.nativeEvent.contentOffset.y + insets.top;
          setIsPauseHidden(top > panelBottom.current - FROM_PAUSE_TO_TABS);
        }}
      >
        <CompactView
          style={{ minHeight: height - insets.bottom - ROOM_FOR_TABS }}
          onLayout={({ nativeEvent }) => (panelBottom.current = nativeEvent.layout.height)}
        >
          {/* Notices lie over the scene, so that the controls stay where they are. */}
          <TalkScene item={item}>
            <ReturnOffer item={item} />
            <NextTalkOffer item={item} />
            <PlaybackFailure item={item} />
          </TalkScene>
          <View className="-mt-5 rounded-t-sheet bg-surface px-gutter pb-1">
            <TalkHeading item={item} />
            {showsOthers && <SadhuBars item={item} />}
            <View>
              <View
                aria-hidden
                className="absolute inset-x-0 top-1.5 h-2"
                style={{ pointerEvents: "none" }}
              >
                <NoteMarks item={item} />
              </View>
              <SeekBar item={item} />
            </View>
            <Transport item={item} />
            <View className="flex-row flex-wrap gap-2">
              <SadhuButton item={item} />
              <AddNoteButton item={item} />
              {/* These two wrap together, so that neither is alone on a line. */}
              <View className="grow flex-row gap-2">
                <DownloadButton item={item} />
                {item.kind !== "meditation" && <UpNextButton item={item} />}
              </View>
            </View>
          </View>
        </CompactView>
        {showsOthers && <PassageReflection item={item} />}
        <TalkTabs item={item} />
      </ScrollView>
      {isScrolled && <View className="absolute w-full bg-surface" style={{ height: insets.top }} />}
      {isPauseHidden && <SlimPlayer item={item} />}
    </Screen>
  );
}
