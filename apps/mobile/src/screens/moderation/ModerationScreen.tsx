import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../../components/common/EmptyState";
import { OfflineBanner } from "../../components/common/OfflineBanner";
import { PageHeader } from "../../components/common/PageHeader";
import { Screen } from "../../components/common/Screen";
import { UnderlineTabs } from "../../components/common/UnderlineTabs";
import { SuspensionNotice } from "../../components/community/SuspensionNotice";
import { HistoryList } from "../../components/moderation/HistoryList";
import { ItemList } from "../../components/moderation/ItemList";
import { SuspendedList } from "../../components/moderation/SuspendedList";
import { useIsModerator } from "../../hooks/account/useProfile";
import { useWaitingCount } from "../../hooks/inbox/useNewsCounts";

const LIST_NAMES = ["waiting", "hidden", "removed", "suspended", "history"] as const;
type ListName = (typeof LIST_NAMES)[number];

function NamedList({ name }: { name: ListName }): ReactNode {
  if (name === "suspended") return <SuspendedList />;
  if (name === "history") return <HistoryList />;
  return <ItemList key={name} name={name} />;
}

function Lists(): ReactNode {
  const { t } = useTranslation();
  const waitingCount = useWaitingCount();
  const [selected, setSelected] = useState<ListName>("waiting");
  const tabs = LIST_NAMES.map((key) => {
    const label = t(`moderation.lists.${key}`);
    return {
      key,
      label: key === "waiting" && waitingCount > 0 ? `${label} ${waitingCount}` : label,
    };
  });
  return (
    <>
      <UnderlineTabs tabs={tabs} selected={selected} onSelect={(key) => setSelected(key)} />
      <OfflineBanner message={t("moderation.offline")} />
      <SuspensionNotice className="mx-gutter mt-3" />
      <NamedList name={selected} />
    </>
  );
}

export function ModerationScreen(): ReactNode {
  const { t } = useTranslation();
  const isModerator = useIsModerator();
  return (
    <Screen background="grouped">
      <PageHeader title={t("moderation.title")} />
      {isModerator ? <Lists /> : <EmptyState scene="forest" title={t("moderation.notAllowed")} />}
    </Screen>
  );
}
