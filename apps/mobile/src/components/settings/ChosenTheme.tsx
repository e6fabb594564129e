import { type ReactNode, useLayoutEffect } from "react";
import { useServices } from "../../hooks/useServices";
import { useSettings } from "../../hooks/useStored";
import { useSystemTheme } from "../../hooks/useTheme";
import { Theme } from "../common/Theme";

/** Applies the theme chosen in Settings. It mounts while the splash screen is still up. */
export function ChosenTheme({ children }: { children: ReactNode }): ReactNode {
  const { device } = useServices();
  const choice = useSettings((settings) => settings.theme);
  const systemTheme = useSystemTheme();
  useLayoutEffect(() => device.setTheme(choice), [choice, device]);

  return (
    <Theme name={choice === "system" ? systemTheme : choice} className="flex-1 bg-surface">
      {children}
    </Theme>
  );
}
