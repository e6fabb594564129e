import type { View } from "react-native";

export interface Pictures {
  /** Offers a picture of a view to other apps. The view may lie outside the screen. */
  share(view: View, title: string): Promise<void>;
}
