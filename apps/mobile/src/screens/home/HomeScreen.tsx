import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RefreshControl, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Screen } from "../../components/common/Screen";
import { SectionHeading } from "../../components/common/SectionHeading";
import { MonasteryDayCard } from "../../components/daily/MonasteryDayCard";
import { QuoteCard } from "../../components/daily/QuoteCard";
import { ContinueShelf } from "../../components/home/ContinueShelf";
import { FavouritesShelf } from "../../components/home/FavouritesShelf";
import { Greeting } from "../../components/home/Greeting";
import { NewItems } from "../../components/home/NewItems";
import { ResumeCard } from "../../components/home/ResumeCard";
import { UpNextPreview } from "../../components/home/UpNextPreview";
import { ItemRow } from "../../components/library/ItemRow";
import { ContinueReading } from "../../components/reader/ContinueReading";
import { useHomeTalks } from "../../hooks/listening/useHomeTalks";
import { useNow } from "../../hooks/useNow";
import { usePullToRefresh } from "../../hooks/usePullToRefresh";
import { useSceneScroll } from "../../hooks/useSceneScroll";
import { useServices } from "../../hooks/useServices";
import { useIsDark } from "../../hooks/useTheme";

const FIRST_LIGHT_HOUR = 5;
const NIGHTFALL_HOUR = 18;

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const { queryClient, sync } = useServices();
  const insets = useSafeAreaInsets();
  const pullToRefresh = usePullToRefresh(() =>
    Promise.all([queryClient.invalidateQueries({ queryKey: ["content"] }), sync.now()]),
  );
  const { isScrolled, scrollProps } = useSceneScroll();
  const { lead, othersUnderWay, otherNextParts } = useHomeTalks();
  const hour = useNow((nowMs) => new Date(nowMs).getHours());
  const isNight = useIsDark() || hour < FIRST_LIGHT_HOUR || hour >= NIGHTFALL_HOUR;

  return (
    <Screen isFullBleed isDark={isNight && !isScrolled}>
      <ScrollView
        contentContainerClassName="pb-4"
        refreshControl={<RefreshControl {...pullToRefresh} progressViewOffset={insets.top} />}
        {...scrollProps}
      >
        <Greeting hour={hour} isNight={isNight} />
        <View className="-mt-14 gap-3">
          {lead && <ResumeCard item={lead} />}
          <MonasteryDayCard />
          <QuoteCard />
        </View>
        <FavouritesShelf />
        <ContinueShelf talks={othersUnderWay} />
        {otherNextParts.length > 0 && <SectionHeading title={t("home.nextInSeries")} />}
        {otherNextParts.map((part) => (
          <ItemRow key={part.id} item={part} byline="series" />
        ))}
        <UpNextPreview />
        <ContinueReading />
        <NewItems kind="talk" title={t("home.newTalks")} />
        <NewItems kind="article" title={t("home.newArticles")} isOptional />
      </ScrollView>
      {isScrolled && (
        <View className="absolute inset-x-0 top-0 bg-surface" style={{ height: insets.top }} />
      )}
    </Screen>
  );
}
