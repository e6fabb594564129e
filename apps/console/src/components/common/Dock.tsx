import type { ReactElement, ReactNode } from "react";

/** A bar of actions that stays at the bottom of the window, like the app's mini player. */
export function Dock({ children }: { children: ReactNode }): ReactElement {
  return (
    <div className="sticky bottom-3 z-10 space-y-3 rounded-card border border-selected bg-faint p-3 shadow-raised">
      {children}
    </div>
  );
}
