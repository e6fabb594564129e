import type { NavigatorScreenParams } from "@react-navigation/native";
import type { COVERING_SCREENS, PAGE_SCREENS, TAB_SCREENS } from "./screens";

/** A screen declares its own parameters, as `StaticScreenProps<…>`. One with no props has none. */
type RoutesOf<Screens extends Record<string, () => (props: never) => unknown>> = {
  [Name in keyof Screens]: Parameters<ReturnType<Screens[Name]>> extends [
    { route: { params: infer Params } },
  ]
    ? Params
    : undefined;
};

export type TabName = keyof typeof TAB_SCREENS;

type TabStackRoutes = RoutesOf<typeof TAB_SCREENS & typeof PAGE_SCREENS>;
type TabRoutes = Record<`${TabName}Tab`, NavigatorScreenParams<TabStackRoutes> | undefined>;

export type RootRoutes = RoutesOf<typeof PAGE_SCREENS & typeof COVERING_SCREENS> & {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
};

/* eslint-disable @typescript-eslint/no-namespace, @typescript-eslint/no-empty-object-type --
   This is how React Navigation is told the routes. */
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootRoutes {}
  }
}
