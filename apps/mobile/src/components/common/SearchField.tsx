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
  /** For a field that heads its screen. It then has a back button, and starts with the focus. */
  onBack?(): void;
}

export function SearchField({ label, value, onChange, onBack }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="mx-gutter flex-row items-center rounded-control bg-control">
      <View className="w-target items-center">
        {onBack ? (
          <IconButton icon="arrow-left" iconSize={24} label={t("common.back")} onPress={onBack} />
        ) : (
          <Icon name="magnify" tone="muted" />
        )}
      </View>
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        maxLength={SEARCH_LIMITS.max}
        maxFontSizeMultiplier={value ? undefined : MOST_PROMPT_GROWTH}
        autoFocus={onBack !== undefined}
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
