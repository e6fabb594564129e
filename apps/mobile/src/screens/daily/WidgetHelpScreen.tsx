import type { ReactNode } from "react";

export function WidgetHelpScreen(): ReactNode {
  return null;
}
