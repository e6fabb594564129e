import type { ReactNode } from "react";

export function TalkPickerScreen(): ReactNode {
  return null;
}
