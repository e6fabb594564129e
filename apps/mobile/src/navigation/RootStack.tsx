import type { NativeStackNavigationOptions } from "@react-navigation/native-stack";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { useServices } from "../hooks/useServices";
import { useSettings } from "../hooks/useStored";
import { OnboardingScreen } from "../screens/account/OnboardingScreen";
import { COVERING_SCREENS, PAGE_SCREENS } from "./screens";
import { Stack, stackScreens } from "./stack";
import { Tabs } from "./Tabs";

// None is presented as a native modal, because on iOS that would cover our sheets and toasts.
const OPTIONS: Record<string, NativeStackNavigationOptions> = {
  Player: { animation: "slide_from_bottom", gestureEnabled: false },
  // iOS 26 swipes back from anywhere on a screen, which would fight its slider.
  PostEditor: { fullScreenGestureEnabled: false },
  Sitting: { animation: "fade", gestureEnabled: false },
};

// The server can end a sign-in at any moment. All screens but these three then close, so that what
// an account was typing never becomes the guest's.
const { Player, Reader, Sitting, ...OTHER_SCREENS } = { ...PAGE_SCREENS, ...COVERING_SCREENS };

export function RootStack(): ReactNode {
  const { overlays, owner } = useServices();
  const hasOnboarded = useSettings((settings) => settings.hasOnboarded);
  const signOutCount = useStore(owner.signOutCount);
  const isCovered = useStore(overlays.store, ({ openCount }) => openCount > 0);

  return (
    <View aria-hidden={isCovered} collapsable={false} className="flex-1">
      <Stack.Navigator
        screenOptions={({ route }) => ({ headerShown: false, ...OPTIONS[route.name] })}
      >
        {stackScreens(hasOnboarded ? { Tabs: () => Tabs } : { Onboarding: () => OnboardingScreen })}
        {stackScreens({ Player, Reader, Sitting })}
        {/* A new key closes the group's screens, which the end of onboarding needs too. */}
        <Stack.Group navigationKey={`${hasOnboarded} ${signOutCount}`}>
          {stackScreens(OTHER_SCREENS)}
        </Stack.Group>
      </Stack.Navigator>
    </View>
  );
}
