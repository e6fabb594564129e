import { Children, type ReactNode, use, useEffect } from "react";
import {
  AccessibilityInfo,
  Text as NativeText,
  type TextProps as NativeTextProps,
} from "react-native";
import type { ColorName } from "../../constants/colors";
import { useColors } from "../../hooks/useTheme";
import { isDisplayVariant, type TextVariant, typefaceFor } from "../../constants/typography";
import { TextGrowthLimit } from "./CompactView";

// When the system's text size is raised, headings stop here: a little above doubled body text.
const LARGEST_HEADING = 40;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: ColorName;
  strong?: boolean;
}

/** All text goes through here. Use `className` for layout only. */
export function Text({
  variant = "body",
  tone = "ink",
  strong,
  style,
  ...props
}: TextProps): ReactNode {
  const colors = useColors();
  const text = Children.toArray(props.children)
    .filter((child) => typeof child === "string")
    .join("");
  const typeface = typefaceFor(text, variant, strong);
  const mostGrowth = Math.min(
    use(TextGrowthLimit),
    isDisplayVariant(variant) ? LARGEST_HEADING / typeface.fontSize : Infinity,
  );
  const isAlert = props.role === "alert";

  // On a phone the role alone makes no screen reader speak.
  useEffect(() => {
    if (isAlert) AccessibilityInfo.announceForAccessibility(text);
  }, [isAlert, text]);

  return (
    <NativeText
      maxFontSizeMultiplier={Number.isFinite(mostGrowth) ? mostGrowth : undefined}
      style={[typeface, { color: colors[tone] }, style]}
      {...props}
    />
  );
}
