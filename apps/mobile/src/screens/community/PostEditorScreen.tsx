import type { StaticScreenProps } from "@react-navigation/native";
import type { ContentSummary } from "@savana/core";
import type { ReactNode } from "react";

export function PostEditorScreen(
  _props: StaticScreenProps<
    { item?: ContentSummary; positionSec?: number; text?: string } | undefined
  >,
): ReactNode {
  return null;
}
