import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from "@react-native-vector-icons/material-design-icons/static";
import type { ReactNode } from "react";
import type { ColorName } from "../../constants/colors";
import { useColors } from "../../hooks/useTheme";

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: ColorName;
  /** Only for an icon that says something which no text beside it does. */
  label?: string;
}

export function Icon({ name, size = 24, tone = "ink", label }: IconProps): ReactNode {
  const colors = useColors();
  const meaning = label ? ({ role: "img", "aria-label": label } as const) : { "aria-hidden": true };
  return <MaterialDesignIcons name={name} size={size} color={colors[tone]} {...meaning} />;
}
