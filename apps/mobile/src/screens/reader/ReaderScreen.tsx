import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";

export function ReaderScreen(_props: StaticScreenProps<{ itemId: string }>): ReactNode {
  return null;
}
