import type { ContentSummary } from "@savana/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../../components/common/EmptyState";
import { OfflineBanner } from "../../components/common/OfflineBanner";
import { PagedList } from "../../components/common/PagedList";
import { PageHeader } from "../../components/common/PageHeader";
import { Screen } from "../../components/common/Screen";
import { ItemRow } from "../../components/library/ItemRow";
import { useLibraryAction } from "../../hooks/listening/useLibraryAction";
import { useTalkCheck } from "../../hooks/listening/useTalkCheck";
import { useTalksUnderWay } from "../../hooks/player/useTalksUnderWay";
import { useIsOnline } from "../../hooks/useIsOnline";
import { wholeList } from "../../hooks/usePagedQuery";
import { useServices } from "../../hooks/useServices";

function CheckedRow({ item }: { item: ContentSummary }): ReactNode {
  useTalkCheck(item.id);
  return <ItemRow item={item} />;
}

export function ContinueListeningScreen(): ReactNode {
  const { t } = useTranslation();
  const { queryClient } = useServices();
  const items = useTalksUnderWay();
  const isOnline = useIsOnline();
  const openLibrary = useLibraryAction();
  const refresh = (): Promise<void> =>
    queryClient.invalidateQueries({ queryKey: ["content", "check"] });

  return (
    <Screen>
      <PageHeader title={t("home.continueListening")} />
      <OfflineBanner message={t("listening.offline")} />
      <PagedList
        list={wholeList(items, refresh)}
        empty={
          <EmptyState
            scene="lotus"
            title={t(isOnline ? "listening.empty" : "listening.emptyOffline")}
            message={t("listening.emptyHint")}
            action={openLibrary}
          />
        }
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => <CheckedRow item={item} />}
      />
    </Screen>
  );
}
