import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RefreshControl, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Scene } from "../../components/common/Scene";
import { Screen } from "../../components/common/Screen";
import { Text } from "../../components/common/Text";
import { QuoteCard } from "../../components/daily/QuoteCard";
import { NewItems } from "../../components/home/NewItems";
import { ContinueListening } from "../../components/listening/ContinueListening";
import { StreakPill } from "../../components/progress/StreakPill";
import { ContinueReading } from "../../components/reader/ContinueReading";
import { useNow } from "../../hooks/useNow";
import { usePullToRefresh } from "../../hooks/usePullToRefresh";
import { useSceneScroll } from "../../hooks/useSceneScroll";
import { useServices } from "../../hooks/useServices";
import { useIsDark } from "../../hooks/useTheme";

const FIRST_LIGHT_HOUR = 5;
const NIGHTFALL_HOUR = 18;

function partOfDay(hour: number): "morning" | "afternoon" | "evening" {
  if (hour < 12) return "morning";
  return hour < 17 ? "afternoon" : "evening";
}

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const { queryClient, sync } = useServices();
  const insets = useSafeAreaInsets();
  const pullToRefresh = usePullToRefresh(() =>
    Promise.all([queryClient.invalidateQueries({ queryKey: ["content"] }), sync.now()]),
  );
  const { isScrolled, scrollProps } = useSceneScroll();
  const hour = useNow((nowMs) => new Date(nowMs).getHours());
  const isNight = useIsDark() || hour < FIRST_LIGHT_HOUR || hour >= NIGHTFALL_HOUR;

  return (
    <Screen isFullBleed isDark={isNight && !isScrolled}>
      <ScrollView
        contentContainerClassName="pb-4"
        refreshControl={<RefreshControl {...pullToRefresh} progressViewOffset={insets.top} />}
        {...scrollProps}
      >
        <View
          className="min-h-[330px] items-start gap-2 px-gutter pb-24"
          style={{ paddingTop: insets.top + 20 }}
        >
          <Scene name={isNight ? "moon" : "dawn"} className="absolute inset-0" />
          <Text variant="display" role="heading" tone={isNight ? "onScene" : "ink"}>
            {t(`home.${partOfDay(hour)}`)}
          </Text>
          <StreakPill />
        </View>
        <QuoteCard />
        <ContinueListening />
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
