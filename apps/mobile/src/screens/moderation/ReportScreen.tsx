import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";

export function ReportScreen(
  _props: StaticScreenProps<{ targetType: "post" | "comment"; targetId: string }>,
): ReactNode {
  return null;
}
