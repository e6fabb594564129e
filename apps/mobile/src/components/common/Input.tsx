import type { ReactNode, Ref } from "react";
import { TextInput, type TextInputProps } from "react-native";
import { useColors } from "../../hooks/useTheme";
import { typefaceFor } from "../../constants/typography";

export type InputProps = TextInputProps & { ref?: Ref<TextInput> };

/** A bare input in our type and colours. Whatever holds it draws the box. */
export function Input({ style, ...props }: InputProps): ReactNode {
  const colors = useColors();
  const { lineHeight, ...face } = typefaceFor(props.value || props.placeholder || "", "body");
  return (
    <TextInput
      placeholderTextColor={colors.muted}
      cursorColor={colors.accentText}
      // On iOS a line height pushes the text of a one-line input off centre.
      style={[
        face,
        { color: colors.ink, outlineWidth: 0, outlineStyle: "solid" },
        props.multiline && { lineHeight, textAlignVertical: "top" },
        style,
      ]}
      {...props}
    />
  );
}
