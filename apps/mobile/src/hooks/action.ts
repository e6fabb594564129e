import type { MaterialDesignIconsIconName } from "@react-native-vector-icons/material-design-icons/static";

/** Something that a hook offers to do. Components draw it as a button or as a row of a menu. */
export interface Action {
  label: string;
  hint?: string;
  icon?: MaterialDesignIconsIconName;
  isDestructive?: boolean;
  onPress(): void;
}
