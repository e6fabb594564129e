import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { NotPulledYet } from "../../components/account/NotPulledYet";
import { EmptyState } from "../../components/common/EmptyState";
import { OfflineBanner } from "../../components/common/OfflineBanner";
import { PagedList } from "../../components/common/PagedList";
import { PageHeader } from "../../components/common/PageHeader";
import { Screen } from "../../components/common/Screen";
import { ItemRow } from "../../components/library/ItemRow";
import { NothingDownloaded } from "../../components/library/NothingDownloaded";
import { ShortDetails } from "../../components/library/ShortDetails";
import { useIsAwaitingPull } from "../../hooks/account/useProfile";
import { useAvailableItems } from "../../hooks/downloads/useDownloads";
import { useItemsById } from "../../hooks/library/useItemsById";
import { useFavouriteIds } from "../../hooks/listening/useFavourites";
import { useLibraryAction } from "../../hooks/listening/useLibraryAction";
import { useIsOnline } from "../../hooks/useIsOnline";
import { wholeList } from "../../hooks/usePagedQuery";
import { useServices } from "../../hooks/useServices";

function NoFavourites(): ReactNode {
  const { t } = useTranslation();
  const openLibrary = useLibraryAction();
  if (useIsAwaitingPull()) return <NotPulledYet title={t("favourites.notLoaded")} />;
  return (
    <EmptyState
      scene="lotus"
      title={t("favourites.empty")}
      message={t("favourites.emptyHint")}
      action={openLibrary}
    />
  );
}

export function FavouritesScreen(): ReactNode {
  const { t } = useTranslation();
  const { sync } = useServices();
  const isOnline = useIsOnline();
  const ids = useFavouriteIds();
  const { items, status, error, refresh } = useItemsById(ids);
  const available = useAvailableItems(items);
  const isUnknown = isOnline && available.length === 0 && status !== "success";
  const refreshAll = (): Promise<unknown> => Promise.all([sync.now(), refresh()]);

  return (
    <Screen>
      <PageHeader title={t("favourites.title")} />
      {available.length > 0 && <OfflineBanner message={t("listening.offline")} />}
      <PagedList
        list={wholeList(isUnknown ? undefined : available, refreshAll, error)}
        empty={ids.length > 0 && !isOnline ? <NothingDownloaded /> : <NoFavourites />}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => <ItemRow item={item} details={<ShortDetails item={item} />} />}
      />
    </Screen>
  );
}
