import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ComponentType, ReactNode } from "react";

export const Stack = createNativeStackNavigator();

export function stackScreens(screens: Record<string, () => ComponentType<never>>): ReactNode {
  return Object.entries(screens).map(([name, getComponent]) => (
    <Stack.Screen key={name} name={name} getComponent={getComponent as () => ComponentType} />
  ));
}
