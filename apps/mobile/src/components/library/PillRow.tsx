import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useRevealSelected } from "../../hooks/useRevealSelected";
import { Pill } from "../common/Pill";

interface PillRowProps<Value> {
  options: { value: Value; label: string }[];
  selected: Value;
  onSelect(value: Value): void;
}

/** One choice among pills that scroll sideways. With nothing to choose between, it is not drawn. */
export function PillRow<Value>({ options, selected, onSelect }: PillRowProps<Value>): ReactNode {
  const { scroller, onChoiceLayout } = useRevealSelected(selected);
  if (options.length < 2) return null;
  return (
    <View role="radiogroup">
      <ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-gutter pt-1.5"
      >
        {options.map(({ value, label }) => (
          <View key={String(value)} onLayout={(event) => onChoiceLayout(value, event)}>
            <Pill label={label} isSelected={value === selected} onPress={() => onSelect(value)} />
          </View>
        ))}
      </ScrollView>
    </View>
  );
}
