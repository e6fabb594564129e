import { isAudioKind } from "@savana/core";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { FilterGroup, Filters } from "../../hooks/library/useFilters";
import { Button } from "../common/Button";
import { Pill } from "../common/Pill";
import { Sheet } from "../common/Sheet";
import { Text } from "../common/Text";

const OPTIONS_AT_FIRST = 4;

/** Pressing the chosen option again takes the choice back. */
function Options({ group, filters }: { group: FilterGroup; filters: Filters }): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { field, options } = group;
  const chosen = filters.filter[field] ?? (field === "order" ? "newest" : undefined);
  const shown = options.filter(
    ({ value }, index) => isExpanded || index < OPTIONS_AT_FIRST || value === chosen,
  );
  return (
    <View role="radiogroup" aria-label={t(`filter.${field}`)}>
      <Text variant="secondary" strong tone="muted">
        {t(`filter.${field}`)}
      </Text>
      <View className="flex-row flex-wrap gap-x-2">
        {shown.map(({ value, label }) => (
          <Pill
            key={value}
            label={label}
            isSelected={value === chosen}
            onPress={() => filters.change({ [field]: value === chosen ? undefined : value })}
          />
        ))}
        {shown.length < options.length && (
          <Pill
            role="button"
            icon="chevron-down"
            label={t("filter.more", { count: options.length - shown.length })}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </View>
    </View>
  );
}

interface FilterSheetProps {
  filters: Filters;
  /** Such as "12 talks", once the count is known. */
  matches: string | undefined;
  onClose(): void;
}

/** Each choice applies at once, so closing the sheet in any way keeps it. */
export function FilterSheet({ filters, matches, onClose }: FilterSheetProps): ReactNode {
  const { t } = useTranslation();
  const { filter } = filters;
  const toggle = (field: "isUnheard" | "isDownloaded"): ReactNode => (
    <Pill
      role="checkbox"
      icon={filter[field] ? "checkbox-marked" : "checkbox-blank-outline"}
      label={t(`filter.${field}`)}
      isSelected={filter[field]}
      onPress={() => filters.change({ [field]: !filter[field] })}
    />
  );
  return (
    <Sheet title={t("filter.title")} onClose={onClose}>
      <View className="gap-2.5 px-gutter">
        <View className="flex-row flex-wrap gap-x-2">
          {isAudioKind(filter.kind) && toggle("isUnheard")}
          {filter.kind !== "article" && toggle("isDownloaded")}
        </View>
        {filters.groups.map((group) => (
          <Options key={group.field} group={group} filters={filters} />
        ))}
        <Button
          label={matches ? t("filter.show", { matches }) : t("common.done")}
          onPress={onClose}
        />
        <Button
          variant="plain"
          size="small"
          label={t("filter.clear")}
          disabled={!filters.hasChoices}
          onPress={filters.clear}
        />
      </View>
    </Sheet>
  );
}
