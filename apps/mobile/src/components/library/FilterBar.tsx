import { isAudioKind } from "@savana/core";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useCountLabel } from "../../hooks/library/useCountLabel";
import type { Filters } from "../../hooks/library/useFilters";
import { useLibraryCount } from "../../hooks/library/useLibrary";
import { useIsTextLarge } from "../../hooks/useIsTextLarge";
import { Pill } from "../common/Pill";
import { Text } from "../common/Text";
import { FilterSheet } from "./FilterSheet";

/** A pill for each choice made in the sheet. Pressing one takes that choice back. */
function ChosenFilters({ filters: { filter, groups, change } }: { filters: Filters }): ReactNode {
  const { t } = useTranslation();
  const chosen = [
    ...groups.flatMap(({ field, options }) =>
      options.filter(({ value }) => value === filter[field]).map(({ label }) => ({ field, label })),
    ),
    ...(filter.isDownloaded ? [{ field: "isDownloaded", label: t("filter.isDownloaded") }] : []),
  ];
  return (
    <View className="flex-row flex-wrap gap-x-2">
      {chosen.map(({ field, label }) => (
        <Pill
          key={field}
          role="button"
          icon="close"
          isSelected
          label={label}
          spokenLabel={t("filter.remove", { label })}
          onPress={() => change({ [field]: undefined })}
        />
      ))}
    </View>
  );
}

export function FilterBar({ filters }: { filters: Filters }): ReactNode {
  const { t } = useTranslation();
  const countLabel = useCountLabel();
  const isTextLarge = useIsTextLarge();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { filter } = filters;
  const count = useLibraryCount(filter);
  const matches = count === undefined ? undefined : countLabel(filter.kind, count);
  // The sheet has this choice too, and with large text the pill would take a line from the list.
  const hasUnheardPill = isTextLarge ? filter.isUnheard : isAudioKind(filter.kind);

  return (
    <View className="px-gutter pt-1">
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Text strong aria-live="polite" className="grow">
          {matches}
        </Text>
        <View className="flex-row flex-wrap gap-x-2">
          {hasUnheardPill && (
            <Pill
              role="checkbox"
              isTight
              label={t("filter.isUnheard")}
              isSelected={filter.isUnheard}
              onPress={() => filters.change({ isUnheard: !filter.isUnheard })}
            />
          )}
          <Pill
            role="button"
            isTight
            icon="tune-variant"
            label={t("filter.title")}
            onPress={() => setIsSheetOpen(true)}
          />
        </View>
      </View>
      <ChosenFilters filters={filters} />
      {isSheetOpen && (
        <FilterSheet filters={filters} matches={matches} onClose={() => setIsSheetOpen(false)} />
      )}
    </View>
  );
}
