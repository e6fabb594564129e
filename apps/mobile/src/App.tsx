import { useFonts } from "expo-font";
import { type ReactNode, useEffect, useState } from "react";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { CrashBoundary } from "./components/about/CrashBoundary";
import { Theme } from "./components/common/Theme";
import { FONT_FILES } from "./constants/fonts";
import { useSystemTheme } from "./hooks/useTheme";
import { RunningApp } from "./RunningApp";
import { type Failure, RecoveryScreen } from "./screens/about/RecoveryScreen";
import type { Services } from "./services/services";
import type { Supervisor } from "./services/supervisor";

/** The splash screen stays up until the fonts and the phone's stored data have been read. */
export function App({ supervisor }: { supervisor: Supervisor }): ReactNode {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const systemTheme = useSystemTheme();
  const [services, setServices] = useState<Services>();
  const [failure, setFailure] = useState<Failure | null>(null);
  const [hasCrashed, setHasCrashed] = useState(false);

  useEffect(() => {
    if (!failure) supervisor.start().then(setServices, () => setFailure("start"));
  }, [failure, supervisor]);

  function onCrash(error: unknown, componentStack?: string): void {
    void supervisor.onCrash("screen", error, componentStack);
    setFailure("screen");
    setHasCrashed(true);
  }

  if (!fontsLoaded && !fontError) return null;
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      {failure && (
        <Theme name={systemTheme} className="flex-1">
          <RecoveryScreen
            failure={failure}
            language={supervisor.language}
            onContinue={() => setFailure(null)}
          />
        </Theme>
      )}
      {!failure && services && (
        <CrashBoundary onCrash={onCrash}>
          <RunningApp services={services} isAfterCrash={hasCrashed} />
        </CrashBoundary>
      )}
    </SafeAreaProvider>
  );
}
