import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useRevealSelected } from "../../hooks/useRevealSelected";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface UnderlineTabsProps<Key> {
  tabs: { key: Key; label: string }[];
  selected: Key;
  onSelect(key: Key): void;
}

/** Spans the screen, and scrolls sideways when its labels do not fit. */
export function UnderlineTabs<Key extends string>({
  tabs,
  selected,
  onSelect,
}: UnderlineTabsProps<Key>): ReactNode {
  const { scroller, onChoiceLayout } = useRevealSelected(selected);
  return (
    <View role="tablist" className="border-b border-control">
      <ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="px-2.5"
      >
        {tabs.map(({ key, label }) => (
          <Touchable
            key={key}
            role="tab"
            aria-selected={key === selected}
            onPress={() => onSelect(key)}
            onLayout={(event) => onChoiceLayout(key, event)}
            className="min-w-target px-2.5"
          >
            <View
              className={`min-h-target justify-center border-b-2 ${key === selected ? "border-ink" : "border-transparent"}`}
            >
              <Text strong={key === selected} tone={key === selected ? "ink" : "muted"}>
                {label}
              </Text>
            </View>
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}
