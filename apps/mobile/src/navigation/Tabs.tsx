import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { useStore } from "zustand";
import { TabBar } from "../components/navigation/TabBar";
import { useServices } from "../hooks/useServices";
import { PAGE_SCREENS, TAB_SCREENS } from "./screens";
import { Stack, stackScreens } from "./stack";

const Tab = createBottomTabNavigator();

export function Tabs(): ReactNode {
  const signOutCount = useStore(useServices().owner.signOutCount);
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {Object.entries(TAB_SCREENS).map(([name, firstScreen]) => (
        <Tab.Screen key={name} name={`${name}Tab`}>
          {() => (
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              {/* Each tab starts afresh after a sign-out, so the next person sees no search. */}
              <Stack.Group navigationKey={String(signOutCount)}>
                {stackScreens({ [name]: firstScreen, ...PAGE_SCREENS })}
              </Stack.Group>
            </Stack.Navigator>
          )}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}
