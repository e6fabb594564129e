import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useServices } from "../../hooks/useServices";
import { useStoredValue } from "../../hooks/useStored";
import { Button } from "../common/Button";
import { EmptyState } from "../common/EmptyState";
import { ListRow } from "../common/ListRow";
import { Text } from "../common/Text";

export function RecentSearchList({ onSelect }: { onSelect(query: string): void }): ReactNode {
  const { t } = useTranslation();
  const { recentSearches } = useServices();
  const queries = useStoredValue(recentSearches.queries);
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="px-1">
      {queries.length === 0 ? (
        <EmptyState
          scene="olaBook"
          title={t("search.invitation")}
          message={t("search.invitationHint")}
        />
      ) : (
        <View className="mt-3 flex-row items-center pl-4 pr-1">
          <Text variant="heading" role="heading" className="flex-1">
            {t("search.recent")}
          </Text>
          <Button
            variant="plain"
            size="small"
            label={t("search.clearRecent")}
            onPress={() => recentSearches.clear()}
          />
        </View>
      )}
      {queries.map((query) => (
        <ListRow
          key={query}
          icon="history"
          label={query}
          trailing={null}
          onPress={() => onSelect(query)}
        />
      ))}
    </ScrollView>
  );
}
