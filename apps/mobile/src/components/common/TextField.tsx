import { countCharacters, type TextLimits, toFieldProblem } from "@savana/core";
import { type ReactNode, useState } from "react";
import { type Control, type FieldPath, type FieldValues, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { type TextInputProps, View } from "react-native";
import { Input } from "./Input";
import { Text } from "./Text";

interface TextFieldProps<Values extends FieldValues, Output> extends TextInputProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  /** The limits that the schema checks. They fill the messages and the counter. */
  limits?: TextLimits;
  /** Says what "invalid" means for this field. */
  invalidMessage?: string;
}

/** A labelled field of a react-hook-form, with its problem and a counter under it. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  limits,
  invalidMessage,
  className = "",
  ...props
}: TextFieldProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const text = String(value ?? "");
  const length = countCharacters(text);
  const problem = fieldState.error && toFieldProblem(fieldState.error.message);
  const restingBorder = isFocused ? "border-progress" : "border-line";

  return (
    <View className="gap-1.5">
      <Text variant="secondary" strong>
        {label}
      </Text>
      <Input
        ref={ref}
        aria-label={label}
        value={text}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur();
        }}
        className={`rounded-control border-[1.5px] bg-card px-4 py-3.5 ${problem ? "border-danger" : restingBorder} ${className}`}
        {...props}
      />
      <View className="flex-row justify-end gap-3">
        {problem && (
          <Text role="alert" variant="secondary" tone="danger" className="flex-1">
            {(problem === "invalid" && invalidMessage) || t(`fields.${problem}`, { ...limits })}
          </Text>
        )}
        {limits && (
          <Text variant="caption" tone={length > limits.max ? "danger" : "muted"}>
            {`${length} / ${limits.max}`}
          </Text>
        )}
      </View>
    </View>
  );
}
