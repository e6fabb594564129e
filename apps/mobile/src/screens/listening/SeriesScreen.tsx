import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";

export function SeriesScreen(_props: StaticScreenProps<{ seriesId: string }>): ReactNode {
  return null;
}
