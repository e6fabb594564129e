import { SEARCH_LIMITS } from "@savana/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { MOST_PROMPT_GROWTH } from "../../constants/typography";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { Input } from "./Input";

interface SearchFieldProps {
  label: string;
  value: string;
  onChange(value: string): void;
}

export function SearchField({ label, value, onChange }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="mx-gutter flex-row items-center gap-2.5 rounded-control bg-control pl-3.5">
      <Icon name="magnify" tone="muted" />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        maxLength={SEARCH_LIMITS.max}
        maxFontSizeMultiplier={value ? undefined : MOST_PROMPT_GROWTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        className="min-h-target min-w-0 flex-1"
      />
      {value !== "" && (
        <IconButton
          icon="close-circle"
          iconSize={20}
          tone="muted"
          label={t("common.clearSearch")}
          onPress={() => onChange("")}
        />
      )}
    </View>
  );
}
