import { inLanguage, type Label } from "@savana/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useLanguage } from "../../hooks/useLanguage";
import { useRevealSelected } from "../../hooks/useRevealSelected";
import { Pill } from "../common/Pill";

interface TopicFilterProps {
  topics: Label[];
  selected: string | undefined;
  onSelect(topic: string | undefined): void;
}

export function TopicFilter({ topics, selected, onSelect }: TopicFilterProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { scroller, onChoiceLayout } = useRevealSelected(selected);
  if (topics.length === 0) return null;

  const choices = [
    { name: undefined, label: t("library.all") },
    ...topics.map((topic) => ({ name: topic.name, label: inLanguage(topic, "name", language) })),
  ];
  return (
    <View role="radiogroup">
      <ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-gutter py-1.5"
      >
        {choices.map(({ name, label }) => (
          <View key={name ?? ""} onLayout={(event) => onChoiceLayout(name, event)}>
            <Pill label={label} isSelected={name === selected} onPress={() => onSelect(name)} />
          </View>
        ))}
      </ScrollView>
    </View>
  );
}
