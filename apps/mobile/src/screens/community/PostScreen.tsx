import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";

export function PostScreen(
  _props: StaticScreenProps<{ postId: string; commentId?: string }>,
): ReactNode {
  return null;
}
