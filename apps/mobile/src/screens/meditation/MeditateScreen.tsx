import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../../components/common/EmptyState";
import { IconButton } from "../../components/common/IconButton";
import { OfflineBanner } from "../../components/common/OfflineBanner";
import { PagedList } from "../../components/common/PagedList";
import { Screen } from "../../components/common/Screen";
import { SectionHeading } from "../../components/common/SectionHeading";
import { TabHeader } from "../../components/common/TabHeader";
import { ItemRow } from "../../components/library/ItemRow";
import { EmptyLibrary } from "../../components/library/EmptyLibrary";
import { TimerCard } from "../../components/meditation/TimerCard";
import { useLibrary } from "../../hooks/library/useLibrary";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useServices } from "../../hooks/useServices";

export function MeditateScreen(): ReactNode {
  const { t } = useTranslation();
  const { sittingAids } = useServices().device;
  const sessions = useLibrary({ kind: "meditation" });
  const empty = useIsOnline() ? (
    <EmptyLibrary onCheckAgain={sessions.refresh} />
  ) : (
    <EmptyState
      scene="lotus"
      title={t("practice.noneDownloaded")}
      message={t("practice.noneDownloadedHint")}
    />
  );

  return (
    <Screen>
      <TabHeader title={t("tabs.Meditate")}>
        <IconButton
          icon="volume-high"
          label={t("practice.hearBell")}
          onPress={() => void sittingAids.ringBell()}
        />
      </TabHeader>
      <PagedList
        list={sessions}
        empty={empty}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => <ItemRow item={item} />}
        ListHeaderComponent={
          <>
            <TimerCard />
            <SectionHeading title={t("practice.guided")} />
            <OfflineBanner message={t("practice.offline")} />
          </>
        }
      />
    </Screen>
  );
}
