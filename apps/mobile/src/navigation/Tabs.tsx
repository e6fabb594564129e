import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { TabBar } from "../components/navigation/TabBar";
import { PAGE_SCREENS, TAB_SCREENS } from "./screens";
import { Stack, stackScreens } from "./stack";

const Tab = createBottomTabNavigator();

export function Tabs(): ReactNode {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {Object.entries(TAB_SCREENS).map(([name, firstScreen]) => (
        <Tab.Screen key={name} name={`${name}Tab`}>
          {() => (
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              {stackScreens({ [name]: firstScreen, ...PAGE_SCREENS })}
            </Stack.Navigator>
          )}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}
