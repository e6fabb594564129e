import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useOpenLibrary } from "../../hooks/library/useOpenLibrary";
import { hasStatus } from "../../services/api/apiError";
import { EmptyState } from "../common/EmptyState";
import { ErrorState } from "../common/ErrorState";

/** On a card of its own, so that it can be read on a page of any colour. */
export function TextUnavailable({ error, onRetry }: { error: Error; onRetry(): void }): ReactNode {
  const { t } = useTranslation();
  const openLibrary = useOpenLibrary();
  return (
    <ScrollView contentContainerClassName="p-gutter">
      <View className="rounded-card bg-surface">
        {hasStatus(error, 404) ? (
          <EmptyState
            scene="olaBook"
            title={t("listening.gone")}
            message={t("reader.goneHint")}
            action={{ label: t("listening.openLibrary"), onPress: () => openLibrary("book") }}
          />
        ) : (
          <ErrorState error={error} onRetry={onRetry} />
        )}
      </View>
    </ScrollView>
  );
}
