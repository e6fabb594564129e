import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { QueryClientProvider } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { ConfirmationHost } from "./components/common/ConfirmationHost";
import { ToastHost } from "./components/common/ToastHost";
import { MilestonePopup } from "./components/progress/MilestonePopup";
import { ChosenTheme } from "./components/settings/ChosenTheme";
import { ServicesContext } from "./hooks/useServices";
import { NavigationRoot } from "./navigation/NavigationRoot";
import { RootStack } from "./navigation/RootStack";
import type { Services } from "./services/services";

interface RunningAppProps {
  services: Services;
  isAfterCrash: boolean;
}

/** Every screen, and what they share. After a crash all of this is drawn afresh. */
export function RunningApp({ services, isAfterCrash }: RunningAppProps): ReactNode {
  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={services.i18n}>
        <QueryClientProvider client={services.queryClient}>
          <GestureHandlerRootView>
            <ChosenTheme>
              <NavigationRoot isAfterCrash={isAfterCrash}>
                <BottomSheetModalProvider>
                  <RootStack />
                </BottomSheetModalProvider>
                <MilestonePopup />
                <ConfirmationHost />
                <ToastHost />
              </NavigationRoot>
            </ChosenTheme>
          </GestureHandlerRootView>
        </QueryClientProvider>
      </I18nextProvider>
    </ServicesContext>
  );
}
