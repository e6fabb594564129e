import type { PracticeEntry } from "@savana/core";
import { type ReactElement, type ReactNode, useMemo } from "react";
import { View } from "react-native";
import { useDayName } from "../../hooks/days/useDayName";
import { useItemsById } from "../../hooks/library/useItemsById";
import { wholeList } from "../../hooks/usePagedQuery";
import { useServices } from "../../hooks/useServices";
import { PagedList } from "../common/PagedList";
import { Subheading } from "../common/SectionHeading";
import { HeardRow, SittingRow, UnknownTalkRow } from "./HistoryRows";

interface HistoryListProps {
  /** Undefined while they are looked for. */
  entries: PracticeEntry[] | undefined;
  header?: ReactElement;
  afterFirstDay?: ReactElement;
  empty: ReactElement;
}

function itemIdsIn(entries: PracticeEntry[] = []): string[] {
  const ids = entries.flatMap((entry) => (entry.type === "heard" ? entry.itemId : []));
  return Array.from(new Set(ids));
}

/** What was heard and sat, under a heading for each day. */
export function HistoryList({
  entries,
  header,
  afterFirstDay,
  empty,
}: HistoryListProps): ReactNode {
  const { sync } = useServices();
  const dayName = useDayName();
  const { items, status, refresh } = useItemsById(useMemo(() => itemIdsIn(entries), [entries]));
  const lastOfFirstDay = entries?.findLast(({ day }) => day === entries[0]?.day);

  function rowOf(entry: PracticeEntry): ReactNode {
    if (entry.type === "sitting") return <SittingRow session={entry.session} />;
    const item = items.find(({ id }) => id === entry.itemId);
    if (!item) return <UnknownTalkRow status={status} seconds={entry.seconds} />;
    return <HeardRow item={item} seconds={entry.seconds} />;
  }

  return (
    <PagedList
      list={wholeList(entries, () => Promise.all([sync.now(), refresh()]))}
      ListHeaderComponent={header}
      empty={empty}
      keyExtractor={(entry) =>
        entry.type === "heard" ? entry.day + entry.itemId : entry.session.id
      }
      renderItem={({ item: entry, index }) => (
        <View>
          {entry.day !== entries?.[index - 1]?.day && <Subheading title={dayName(entry.day)} />}
          {rowOf(entry)}
          {entry === lastOfFirstDay && afterFirstDay}
        </View>
      )}
    />
  );
}
