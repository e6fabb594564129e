import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { QueryClientProvider } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import { type ReactNode, useEffect, useState } from "react";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { ConfirmationHost } from "./components/common/ConfirmationHost";
import { ToastHost } from "./components/common/ToastHost";
import { MilestonePopup } from "./components/progress/MilestonePopup";
import { FONT_FILES } from "./constants/fonts";
import { ServicesContext } from "./hooks/useServices";
import { NavigationRoot } from "./navigation/NavigationRoot";
import { RootStack } from "./navigation/RootStack";
import type { Services } from "./services/services";

/** The splash screen stays up until the fonts and the phone's stored data have been read. */
export function App({ getServices }: { getServices: () => Promise<Services> }): ReactNode {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const [services, setServices] = useState<Services>();
  useEffect(() => void getServices().then(setServices), [getServices]);

  if (!services || !(fontsLoaded || fontError)) return null;
  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={services.i18n}>
        <QueryClientProvider client={services.queryClient}>
          <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <NavigationRoot>
                <BottomSheetModalProvider>
                  <RootStack />
                </BottomSheetModalProvider>
                <MilestonePopup />
                <ConfirmationHost />
                <ToastHost />
              </NavigationRoot>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </QueryClientProvider>
      </I18nextProvider>
    </ServicesContext>
  );
}
