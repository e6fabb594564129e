import { useIsFocused } from "@react-navigation/native";
import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import type { ReactElement, ReactNode, Ref } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, RefreshControl, View } from "react-native";
import type { PagedItems } from "../../hooks/usePagedQuery";
import { usePullToRefresh } from "../../hooks/usePullToRefresh";
import { useServices } from "../../hooks/useServices";
import { useStoredValue } from "../../hooks/useStored";
import { useColors } from "../../hooks/useTheme";
import { Button } from "./Button";
import { ErrorState } from "./ErrorState";
import { SkeletonRows } from "./SkeletonRows";

interface PagedListProps<Item> extends Omit<FlashListProps<Item>, "data"> {
  list: PagedItems<Item>;
  empty: ReactElement;
  skeleton?: ReactElement;
  ref?: Ref<FlashListRef<Item>>;
}

function ListEnd({ list }: { list: PagedItems<unknown> }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  if (!list.hasMore) return <View className="h-4" />;
  return (
    <View className="h-20 items-center justify-center">
      {list.error ? (
        <Button
          variant="soft"
          size="small"
          icon="refresh"
          label={t("common.retry")}
          onPress={list.loadMore}
        />
      ) : (
        <ActivityIndicator color={colors.progress} accessibilityLabel={t("common.loading")} />
      )}
    </View>
  );
}

/** An endless list with pull to refresh, and its loading, empty and error states. */
export function PagedList<Item>({
  list,
  empty,
  skeleton = <SkeletonRows />,
  ...props
}: PagedListProps<Item>): ReactNode {
  const ownerId = useStoredValue(useServices().owner.id);
  const isFocused = useIsFocused();
  const pullToRefresh = usePullToRefresh(list.refresh);
  const notLoaded = list.error ? (
    <ErrorState error={list.error} onRetry={list.refresh} />
  ) : (
    skeleton
  );
  return (
    <FlashList
      // Signing in empties a list while it is covered, and its old measurements would leave it blank.
      key={ownerId}
      data={list.items ?? []}
      ListEmptyComponent={list.items ? empty : notLoaded}
      ListFooterComponent={<ListEnd list={list} />}
      // A covered list can measure as empty, and would then fetch every page.
      onEndReached={isFocused ? list.loadMore : undefined}
      onEndReachedThreshold={1}
      refreshControl={<RefreshControl {...pullToRefresh} />}
      // Otherwise rows that a refresh adds at the top would stay hidden above the screen.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
