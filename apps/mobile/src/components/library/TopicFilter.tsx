import { inLanguage, type Label } from "@savana/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useLanguage } from "../../hooks/useLanguage";
import { Pill } from "../common/Pill";

interface TopicFilterProps {
  topics: Label[];
  selected: string | undefined;
  onSelect(topic: string | undefined): void;
}

export function TopicFilter({ topics, selected, onSelect }: TopicFilterProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  if (topics.length === 0) return null;
  return (
    <View role="radiogroup">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-gutter py-1.5"
      >
        <Pill
          label={t("library.allTopics")}
          isSelected={!selected}
          onPress={() => onSelect(undefined)}
        />
        {topics.map((topic) => (
          <Pill
            key={topic.name}
            label={inLanguage(topic, "name", language)}
            isSelected={topic.name === selected}
            onPress={() => onSelect(topic.name)}
          />
        ))}
      </ScrollView>
    </View>
  );
}
