import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { type ReactNode, useEffect, useState } from "react";
import { PALETTES } from "../constants/colors";
import { useServices } from "../hooks/useServices";
import { useSettings } from "../hooks/useStored";
import { useIsDark } from "../hooks/useTheme";
import { openLink } from "./links";
import type { RootRoutes } from "./routes";

const LIGHT = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: PALETTES.light.surface },
};
const DARK = { ...DarkTheme, colors: { ...DarkTheme.colors, background: PALETTES.dark.surface } };

interface NavigationRootProps {
  isAfterCrash: boolean;
  children: ReactNode;
}

export function NavigationRoot({ isAfterCrash, children }: NavigationRootProps): ReactNode {
  const services = useServices();
  const isDark = useIsDark();
  const navigation = useNavigationContainerRef<RootRoutes>();
  const [isReady, setIsReady] = useState(false);
  const hasOnboarded = useSettings((settings) => settings.hasOnboarded);

  useEffect(() => {
    if (!isReady || !hasOnboarded) return;
    return services.device.lifecycle.onLink((url, startedApp) => {
      // That link has been opened once already, and may be what led to the crash.
      if (startedApp && isAfterCrash) return;
      openLink(url, navigation, services);
    });
  }, [isReady, hasOnboarded, isAfterCrash, navigation, services]);

  return (
    <NavigationContainer
      ref={navigation}
      theme={isDark ? DARK : LIGHT}
      documentTitle={{ enabled: false }}
      onReady={() => {
        setIsReady(true);
        if (services.account.codes.pending.get()) navigation.navigate("SignIn");
        // Android drops the screen of an app that goes on playing, and a sitting goes on with it.
        if (services.practice.sitting.isUnderWay) navigation.navigate("Sitting");
        hideSplashScreen();
      }}
    >
      {children}
    </NavigationContainer>
  );
}
