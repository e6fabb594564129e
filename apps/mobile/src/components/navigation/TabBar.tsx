import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useHasUnread, useWaitingCount } from "../../hooks/inbox/useNewsCounts";
import { useCurrentTalk } from "../../hooks/player/usePlayer";
import type { TabName } from "../../navigation/routes";
import { MiniPlayer } from "../player/MiniPlayer";
import { TabButton } from "./TabButton";

/** The mini player is part of the bar and not laid over the screen, so it can hide no row. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const talk = useCurrentTalk();
  const news: Partial<Record<TabName, boolean>> = {
    Community: useHasUnread(),
    Me: useWaitingCount() > 0,
  };

  return (
    <View>
      {talk && <MiniPlayer item={talk} />}
      <View
        role="tablist"
        className="flex-row rounded-t-card border border-b-0 border-control bg-card px-1"
        style={{ paddingBottom: insets.bottom }}
      >
        {state.routes.map((route, index) => {
          const tab = route.name.replace(/Tab$/, "") as TabName;
          const isSelected = index === state.index;
          function select(): void {
            // On this event, the stack of the tab that is showing goes back to its first screen.
            navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
            if (!isSelected) navigation.navigate(route.name);
          }
          return (
            <TabButton
              key={tab}
              tab={tab}
              isSelected={isSelected}
              hasNews={news[tab]}
              onPress={select}
            />
          );
        })}
      </View>
    </View>
  );
}
