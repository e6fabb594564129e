import { Children, type ReactNode, useEffect } from "react";
import {
  AccessibilityInfo,
  Text as NativeText,
  type TextProps as NativeTextProps,
} from "react-native";
import { type ColorName, colors } from "../../constants/colors";
import { isDisplayVariant, type TextVariant, typefaceFor } from "../../constants/typography";

// Headings start large, so they grow less than body text when the system's text size is raised.
const MOST_DISPLAY_GROWTH = 1.5;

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
  const text = Children.toArray(props.children)
    .filter((child) => typeof child === "string")
    .join("");
  const isAlert = props.role === "alert";

  // On a phone the role alone makes no screen reader speak.
  useEffect(() => {
    if (isAlert) AccessibilityInfo.announceForAccessibility(text);
  }, [isAlert, text]);

  return (
    <NativeText
      maxFontSizeMultiplier={isDisplayVariant(variant) ? MOST_DISPLAY_GROWTH : undefined}
      style={[typefaceFor(text, variant, strong), { color: colors[tone] }, style]}
      {...props}
    />
  );
}
