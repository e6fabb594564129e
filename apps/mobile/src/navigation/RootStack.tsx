import type { NativeStackNavigationOptions } from "@react-navigation/native-stack";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { useServices } from "../hooks/useServices";
import { useStoredValue } from "../hooks/useStored";
import { OnboardingScreen } from "../screens/account/OnboardingScreen";
import { COVERING_SCREENS, PAGE_SCREENS } from "./screens";
import { Stack, stackScreens } from "./stack";
import { Tabs } from "./Tabs";

// None is presented as a native modal, because on iOS that would cover our sheets and toasts.
const OPTIONS: Record<string, NativeStackNavigationOptions> = {
  Player: { animation: "slide_from_bottom", gestureEnabled: false },
  Sitting: { animation: "fade", gestureEnabled: false },
};

export function RootStack(): ReactNode {
  const { overlays, settings } = useServices();
  const hasOnboarded = useStoredValue(settings.hasOnboarded);
  const isUnderSheet = useStore(overlays.store, ({ openSheets }) => openSheets > 0);

  return (
    <View aria-hidden={isUnderSheet} collapsable={false} className="flex-1">
      <Stack.Navigator
        screenOptions={({ route }) => ({ headerShown: false, ...OPTIONS[route.name] })}
      >
        {stackScreens(hasOnboarded ? { Tabs } : { Onboarding: OnboardingScreen })}
        {/* The key closes whatever onboarding had opened, once it is over. */}
        <Stack.Group navigationKey={String(hasOnboarded)}>
          {stackScreens({ ...PAGE_SCREENS, ...COVERING_SCREENS })}
        </Stack.Group>
      </Stack.Navigator>
    </View>
  );
}
